import type { SourceContext } from '../engine/context';
import { guardedInput } from '../engine/ffprobe';
import type { SourceMedia } from '../model/source';

const ROWS = 64;

/** FFmpeg draws the peaks as columns of a tiny picture, since Hermes is too slow to go through samples. */
export async function readWaveform({ tracks }: SourceMedia, count: number, context: SourceContext): Promise<number[]> {
  const { input, dir, files, encode } = context;
  const picture = `${dir}/peaks.gray`;
  const graph = [
    // The usual low-pass filter would cost time and hide high sounds.
    `[0:${tracks?.audio[0]?.index}]aresample=8000:filter_size=1:phase_shift=0:linear_interp=0`,
    'aformat=channel_layouts=mono',
    `showwavespic=s=${count}x${ROWS}:filter=peak:colors=white`,
    'format=gray',
  ];
  const output = ['-frames:v', '1', '-f', 'rawvideo', picture];
  await encode([...guardedInput(input), '-filter_complex', graph.join(','), ...output]);

  const peaks = new Array<number>(count).fill(0);
  (await files.read(picture, 0, count * ROWS)).forEach((shade, index) => {
    if (shade > 127) peaks[index % count] += 1 / ROWS;
  });
  return peaks;
}
