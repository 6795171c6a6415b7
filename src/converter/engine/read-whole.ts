import { failure } from '../model/failure';
import type { Workspace } from './workspace';

export async function readWhole(path: string, { files, ffmpeg }: Workspace): Promise<Uint8Array> {
  const size = await files.size(path);
  if (!size) throw failure('wrongOutput', { cause: 'FFmpeg wrote nothing' });
  if (size > ffmpeg.limits.memoryBytes / 2) throw failure('fileOverMemory');
  return files.read(path, 0, size);
}

/** Empty where FFmpeg had nothing to write. */
export async function readText(path: string, { files }: Workspace): Promise<string> {
  const size = await files.size(path);
  return size ? new TextDecoder().decode(await files.read(path, 0, size)) : '';
}
