import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

import type { FilesPort } from './ports';

/** As people see them: a flag or a letter with its accents is one. */
const MAX_CHARACTERS = 120;
const MAX_DISK_BYTES = 255;
const FORBIDDEN = /[/\\:*?"<>|\p{Cc}]/gu;
const FALLBACK_NAME = 'Converted';

export function fileNameProblem(name: string): string | undefined {
  const trimmed = name.trim();
  if (!trimmed) return 'Enter a file name.';
  if (countGraphemes(trimmed) > MAX_CHARACTERS) return `A file name can have at most ${MAX_CHARACTERS} characters.`;
  if (trimmed.search(FORBIDDEN) >= 0) return 'A file name can’t contain / \\ : * ? " < > or |';
  return undefined;
}

const stemOfSource = (sourceName: string): string =>
  sourceName
    .replace(/\.\w{1,5}$/, '')
    .replace(FORBIDDEN, '_')
    .trim();

/** A valid output name made from a source's name, which other systems may have let hold anything. */
export const suggestFileName = (sourceName: string): string =>
  collectGraphemes(stemOfSource(sourceName)).slice(0, MAX_CHARACTERS).join('') || FALLBACK_NAME;

export const isSuggestionShortened = (sourceName: string): boolean =>
  countGraphemes(stemOfSource(sourceName)) > MAX_CHARACTERS;

/** Without the extension, where the user typed that too. */
function stemOfTyped(name: string, extension: string): string {
  const trimmed = name.trim();
  const hasExtension = trimmed.toLowerCase().endsWith(`.${extension}`);
  return (hasExtension && trimmed.slice(0, -extension.length - 1)) || trimmed;
}

/** The name on disk: "name.ext", or "name (2).ext" for a second `copy`. 120 characters can be more bytes than fit. */
export function fullFileName(name: string, extension: string, copy = 1): string {
  const ending = `${copy > 1 ? ` (${copy})` : ''}.${extension}`;
  const characters = collectGraphemes(stemOfTyped(name, extension));
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('') + ending).length > MAX_DISK_BYTES) characters.pop();
  return (characters.join('') || FALLBACK_NAME) + ending;
}

export const isNameShortened = (name: string, extension: string, stored = fullFileName(name, extension)): boolean =>
  !stored.startsWith(stemOfTyped(name, extension));

/** A path in `dir` that no file has yet. */
export async function freeOutputPath(files: FilesPort, dir: string, name: string, extension: string): Promise<string> {
  for (let copy = 1; ; copy++) {
    const path = `${dir}/${fullFileName(name, extension, copy)}`;
    if ((await files.size(path)) === undefined) return path;
  }
}
