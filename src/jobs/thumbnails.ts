import { stopIfCancelled, type SourceMedia } from '@/converter';
import { converter } from '@/platform/converter';
import { saveThumbnail } from '@/platform/player';
import { ports } from '@/platform/ports';
import { thumbnailsDir as dir } from '@/platform/storage';
import { baseName } from '@/utils/paths';

import { allJobs, until } from './entries';
import { isQueued } from './job-facts';
import { render, stillRecipe } from './renders';

const SIDE = 240;
const BARS = 11;
const picturePath = (name: string): string => `${dir}/${name}.jpg`;
const peaksPath = (jobId: string): string => `${dir}/${jobId}.peaks`;

export const thumbnailPaths = (jobId: string): string[] => [picturePath(jobId), peaksPath(jobId)];

export const sourceThumbnailPath = (copyPath: string): string => picturePath(baseName(copyPath));

let lastTurn: Promise<unknown> = Promise.resolve();
const unfinished = new Set<AbortController>();

/** Frees the engine for something that the user waits for. Rows ask again when their screen is next shown. */
export const stopThumbnails = (): void => unfinished.forEach((making) => making.abort());

/** Made on first sight and kept. One at a time, and never ahead of a waiting job, so that a long list can't swamp the engine. */
async function makeOnce(
  path: string,
  mediaPath: string,
  signal: AbortSignal,
  make: (stop: AbortSignal) => Promise<unknown>,
): Promise<void> {
  const isMade = async (): Promise<boolean> => (await ports.files.size(path)) !== undefined;
  if ((await isMade()) || signal.aborted) return;
  const making = new AbortController();
  signal.addEventListener('abort', () => making.abort());
  unfinished.add(making);
  const turn = lastTurn.then(async () => {
    await until(() => !allJobs().some(isQueued));
    stopIfCancelled(making.signal);
    if (!(await isMade())) await make(making.signal);
    // Its file may have been deleted meanwhile, with nothing yet to take along.
    if ((await ports.files.size(mediaPath)) === undefined) await ports.files.remove(path);
  });
  lastTurn = Promise.allSettled([turn]);
  await turn.finally(() => unfinished.delete(making));
}

async function drawPicture(media: SourceMedia, name: string, signal: AbortSignal): Promise<void> {
  await ports.files.makeDir(dir);
  const byConverter = (): Promise<string> => render(media, stillRecipe(media, SIDE), { dir, fileName: name, signal });
  // The system's decoder is quicker, but opens no WebM on iOS and often no HEVC in a browser.
  if (media.kind === 'video')
    await saveThumbnail(media.uri, { atMs: 0, width: SIDE }, picturePath(name)).catch(byConverter);
  else await byConverter();
}

/** The path of a small JPEG of a job's picture or video. */
export async function loadThumbnail(jobId: string, outputPath: string, signal: AbortSignal): Promise<string> {
  await makeOnce(picturePath(jobId), outputPath, signal, async (stop) =>
    drawPicture(await converter.probe(outputPath), jobId, stop),
  );
  return picturePath(jobId);
}

/** The same of an imported file. It lasts as long as the copy. */
export async function loadSourceThumbnail(source: SourceMedia, signal: AbortSignal): Promise<string> {
  const path = sourceThumbnailPath(source.uri);
  await makeOnce(path, source.uri, signal, (stop) => drawPicture(source, baseName(source.uri), stop));
  return path;
}

/** Peaks from 0 to 1, stored as a byte each. */
export async function loadWaveform(jobId: string, outputPath: string, signal: AbortSignal): Promise<number[]> {
  await makeOnce(peaksPath(jobId), outputPath, signal, async (stop) => {
    const peaks = await converter.previews.waveform(await converter.probe(outputPath), BARS, stop);
    await ports.files.makeDir(dir);
    await ports.files.write(peaksPath(jobId), [Uint8Array.from(peaks, (peak) => peak * 255)]);
  });
  return Array.from(await ports.files.read(peaksPath(jobId), 0, BARS), (byte) => byte / 255);
}
