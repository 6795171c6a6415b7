import { clamp, sum } from '../../../utils/numbers';
import { writeImageTags } from '../../metadata/image';
import { lossyDensity, type ImageEncoder } from './encoder';

// The example tables of ITU-T T.81, annex K.
// prettier-ignore
const LUMA = [
  16, 11, 10, 16, 24, 40, 51, 61,
  12, 12, 14, 19, 26, 58, 60, 55,
  14, 13, 16, 24, 40, 57, 69, 56,
  14, 17, 22, 29, 51, 87, 80, 62,
  18, 22, 37, 56, 68, 109, 103, 77,
  24, 35, 55, 64, 81, 104, 113, 92,
  49, 64, 78, 87, 103, 121, 120, 101,
  72, 92, 95, 98, 112, 100, 103, 99,
];
// prettier-ignore
const CHROMA = [
  17, 18, 24, 47, 99, 99, 99, 99,
  18, 21, 26, 66, 99, 99, 99, 99,
  24, 26, 56, 99, 99, 99, 99, 99,
  47, 66, 99, 99, 99, 99, 99, 99,
  ...Array<number>(32).fill(99),
];

/** libjpeg's quality scale. FFmpeg's own `-q:v` has too few steps, and its first entry is always 8. */
function scaledTable(table: number[], quality: number): string {
  const percent = quality < 50 ? 5000 / Math.max(1, quality) : 200 - 2 * quality;
  return table.map((step, at) => (at ? clamp(Math.round((step * percent) / 100), 1, 255) : 8)).join(',');
}

/** The quality whose luma table is on average as coarse as this one. */
export function qualityOfTable(table: Uint8Array): number {
  const percent = (100 * sum([...table])) / sum(LUMA);
  return Math.round(percent > 100 ? 5000 / percent : 100 - percent / 2);
}

export const JPEG: ImageEncoder = {
  id: 'mjpeg',
  maxSide: 65500,
  bytesPerPixel: 5,
  pixelFormat: () => 'yuvj420p',
  fullChromaFormat: 'yuvj444p',
  // One thread, because slices turn off the optimised Huffman tables.
  args: (quality) => [
    ...['-c:v', 'mjpeg', '-threads', '1', '-q:v', '8'],
    ...['-intra_matrix', scaledTable(LUMA, quality), '-chroma_intra_matrix', scaledTable(CHROMA, quality)],
    ...['-f', 'image2pipe'],
  ],
  density: lossyDensity([0.0167, 0.0245, 0.041, 0.054, 0.066, 0.082, 0.103, 0.147, 0.198, 0.315]),
  // A source that was a JPEG already makes the sizes uneven, hence the many qualities.
  search: {
    qualityStep: 0.25,
    qualities: [50, 62, 72, 80, 86, 91, 96],
    isSlow: false,
    seamBytes: 0.036,
    isThreaded: false,
    sideBySideArgs: ['-thread_type', 'frame', '-threads', '2'],
  },
  wrap: (encoded, _size, tags) => writeImageTags('jpeg', encoded, tags),
};
