import { execFileSync } from 'node:child_process';

const BITS = 10;
const SAMPLES_IN_A_BAR = 5;

/** FFmpeg's input for a clip whose frames show their numbers in binary, as bars with the lowest bit on the left. */
export function numberedFrames({ rate, seconds }) {
  const bars = `nullsrc=s=${BITS}x2:r=${rate}:d=${seconds},format=gray,geq='255*mod(floor(N/pow(2,X)),2)'`;
  return ['-f', 'lavfi', '-i', `${bars},scale=320:180:flags=neighbor:out_range=tv,setsar=1,format=yuv420p`];
}

/** The numbers of all the frames of such a clip, or of a picture of one. */
export function frameNumbers(path, ...filters) {
  const width = BITS * SAMPLES_IN_A_BAR;
  const shrink = [...filters, 'format=gray', `scale=${width}:1:flags=area`].join(',');
  const rows = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    path,
    '-vf',
    shrink,
    '-fps_mode',
    'passthrough',
    '-f',
    'rawvideo',
    '-',
  ]);
  const isLit = (frame, bit) => rows[frame * width + Math.floor((bit + 0.5) * SAMPLES_IN_A_BAR)] > 127;
  return Array.from({ length: rows.length / width }, (_, frame) =>
    Array.from({ length: BITS }).reduce((number, _, bit) => number + (isLit(frame, bit) ? 2 ** bit : 0), 0),
  );
}
