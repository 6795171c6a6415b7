import { stopIfCancelled } from '@/converter';
import { converter } from '@/platform/converter';
import { ports } from '@/platform/ports';
import { outputsDir } from '@/platform/storage';
import { saveFirstFrame } from '@/platform/video-frame';

import { render, stillRecipe } from './renders';

const SIDE = 240;
const BARS = 11;
/** Inside the outputs' folder, so that it is cleared with them. An output's name always has an extension. */
const dir = `${outputsDir}/thumbnails`;
const picturePath = (jobId: string): string => `${dir}/${jobId}.jpg`;
const peaksPath = (jobId: string): string => `${dir}/${jobId}.peaks`;

let lastTurn: Promise<unknown> = Promise.resolve();
const unfinished = new Set<AbortController>();

/** Frees the engine for something that the user waits for. Rows ask again when their screen is next shown. */
export const stopThumbnails = (): void => unfinished.forEach((making) => making.abort());

/** Made on first sight and kept. One at a time, so that scrolling a long History can't swamp the engine. */
async function makeOnce(
  path: string,
  signal: AbortSignal,
  make: (stop: AbortSignal) => Promise<unknown>,
): Promise<void> {
  const isMade = async (): Promise<boolean> => (await ports.files.size(path)) !== undefined;
  if ((await isMade()) || signal.aborted) return;
  const making = new AbortController();
  signal.addEventListener('abort', () => making.abort());
  unfinished.add(making);
  const turn = lastTurn.then(async () => {
    stopIfCancelled(making.signal);
    if (!(await isMade())) await make(making.signal);
  });
  lastTurn = Promise.allSettled([turn]);
  await turn.finally(() => unfinished.delete(making));
}

/** The path of a small JPEG of a picture or video. */
export async function loadThumbnail(jobId: string, outputPath: string, signal: AbortSignal): Promise<string> {
  await makeOnce(picturePath(jobId), signal, async (stop) => {
    const source = await converter.probe(outputPath);
    await ports.files.makeDir(dir);
    if (source.kind === 'video' && (await saveFirstFrame(outputPath, picturePath(jobId)))) return;
    await render(source, stillRecipe(source, SIDE), { dir, fileName: jobId, signal: stop });
  });
  return picturePath(jobId);
}

/** Peaks from 0 to 1, stored as a byte each. */
export async function loadWaveform(jobId: string, outputPath: string, signal: AbortSignal): Promise<number[]> {
  await makeOnce(peaksPath(jobId), signal, async (stop) => {
    const peaks = await converter.previews.waveform(await converter.probe(outputPath), BARS, stop);
    await ports.files.makeDir(dir);
    await ports.files.write(peaksPath(jobId), [Uint8Array.from(peaks, (peak) => peak * 255)]);
  });
  return Array.from(await ports.files.read(peaksPath(jobId), 0, BARS), (byte) => byte / 255);
}

export async function removeThumbnail(jobId: string): Promise<void> {
  await Promise.all([ports.files.remove(picturePath(jobId)), ports.files.remove(peaksPath(jobId))]);
}
