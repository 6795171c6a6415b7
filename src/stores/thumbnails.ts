import { converter } from '@/platform/converter';
import { ports } from '@/platform/ports';
import { outputsDir } from '@/platform/storage';

import { render, stillRecipe } from './renders';

const SIDE = 240;
/** Inside the outputs' folder, so that it is cleared with them. An output's name always has an extension. */
const dir = `${outputsDir}/thumbnails`;
const pathOf = (jobId: string): string => `${dir}/${jobId}.jpg`;

let lastTurn: Promise<unknown> = Promise.resolve();

/** Made on first sight and kept. One at a time, so that scrolling a long History can't swamp the engine. */
export async function loadThumbnail(jobId: string, outputPath: string, signal: AbortSignal): Promise<string> {
  const isMade = async (): Promise<boolean> => (await ports.files.size(pathOf(jobId))) !== undefined;
  if (await isMade()) return pathOf(jobId);

  const turn = lastTurn.then(async () => {
    if (signal.aborted) throw new Error('The thumbnail is no longer wanted');
    if (await isMade()) return pathOf(jobId);
    const source = await converter.probe(outputPath);
    return render(source, stillRecipe(source, SIDE), { dir, fileName: jobId, signal });
  });
  lastTurn = Promise.allSettled([turn]);
  return turn;
}

export const removeThumbnail = (jobId: string): Promise<void> => ports.files.remove(pathOf(jobId));
