import type { FilesPort } from './ports';

const MAX_CHARACTERS = 120;
const MAX_DISK_BYTES = 255;
const FORBIDDEN = /[/\\:*?"<>|\p{Cc}]/gu;

export function fileNameProblem(name: string): string | undefined {
  const trimmed = name.trim();
  if (!trimmed) return 'Enter a file name.';
  if ([...trimmed].length > MAX_CHARACTERS) return `A file name can have at most ${MAX_CHARACTERS} characters.`;
  if (trimmed.search(FORBIDDEN) >= 0) return 'A file name can’t contain / \\ : * ? " < > or |';
  return undefined;
}

/** A valid output name made from a source's name, which other systems may have let hold anything. */
export function suggestFileName(sourceName: string): string {
  const stem = sourceName.replace(/\.\w{1,5}$/, '').replace(FORBIDDEN, '_');
  return [...stem.trim()].slice(0, MAX_CHARACTERS).join('') || 'Converted';
}

/** 120 characters can be 480 bytes, more than a disk allows in a name. */
function fitOnDisk(stem: string, ending: string): string {
  const characters = [...stem];
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('') + ending).length > MAX_DISK_BYTES) characters.pop();
  return characters.join('') + ending;
}

/** A path in `dir` that no file has yet: "name.ext", then "name (2).ext" and so on. */
export async function freeOutputPath(files: FilesPort, dir: string, name: string, extension: string): Promise<string> {
  const trimmed = name.trim();
  const typedExtension = trimmed.toLowerCase().endsWith(`.${extension}`);
  const stem = (typedExtension && trimmed.slice(0, -extension.length - 1)) || trimmed;
  for (let copy = 1; ; copy++) {
    const path = `${dir}/${fitOnDisk(stem, `${copy > 1 ? ` (${copy})` : ''}.${extension}`)}`;
    if ((await files.size(path)) === undefined) return path;
  }
}
