import type { Ports } from './ports';
import { guardedInput } from './timed/ffprobe';
import { withWorkspace } from './workspace';

const ROWS = 64;

interface WaveformOptions {
  signal?: AbortSignal;
  /** Unset for the first sound track, which always decodes in the app's own files. */
  streamIndex?: number;
}

/**
 * The peak of each of `count` equal stretches of a file's sound, from 0 to 1. FFmpeg draws them as columns of a tiny
 * picture, since Hermes is too slow to go through samples.
 */
export function readWaveform(
  ports: Ports,
  path: string,
  count: number,
  { signal, streamIndex }: WaveformOptions = {},
): Promise<number[]> {
  return withWorkspace(
    ports,
    async ({ dir, files, encode }) => {
      const input = await files.expose(path, dir);
      const picture = `${dir}/peaks.gray`;
      const graph = [
        // The usual low-pass filter would cost time and hide high sounds.
        `[0:${streamIndex ?? 'a:0'}]aresample=8000:filter_size=1:phase_shift=0:linear_interp=0`,
        'aformat=channel_layouts=mono',
        `showwavespic=s=${count}x${ROWS}:filter=peak:colors=white`,
        'format=gray',
      ];
      await encode([
        ...guardedInput(input),
        '-filter_complex',
        graph.join(','),
        '-frames:v',
        '1',
        '-f',
        'rawvideo',
        picture,
      ]);

      const peaks = new Array<number>(count).fill(0);
      (await files.read(picture, 0, count * ROWS)).forEach((shade, index) => {
        if (shade > 127) peaks[index % count] += 1 / ROWS;
      });
      return peaks;
    },
    signal,
  );
}
