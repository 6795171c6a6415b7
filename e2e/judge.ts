import { execFileSync } from 'node:child_process';

/** Mean difference, from 0 to 255, between the first frames of two files. */
export function difference(a, b) {
  const shrink = ['-frames:v', '1', '-vf', 'format=rgb24,scale=16:12:flags=area', '-f', 'rawvideo', '-'];
  const [first, second] = [a, b].map((path) => execFileSync('ffmpeg', ['-v', 'error', '-i', path, ...shrink]));
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length;
}

/** The names of the files that the app holds in one of its folders. */
export const storedIn = (page, folder) =>
  page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle(name, { create: true })).keys());
  }, folder);
