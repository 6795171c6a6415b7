import { fieldOf, integersOf, isLittleEndian, readFirstDirectory, type Field } from '../tiff';

// prettier-ignore
export const TAG = {
  subfileType: 254, width: 256, height: 257, depth: 258, compression: 259, photometric: 262, fillOrder: 266,
  stripOffsets: 273, samples: 277, rowsPerStrip: 278, stripLengths: 279,
  planar: 284, group3Options: 292, group4Options: 293, predictor: 317, colourMap: 320, tileWidth: 322, tileHeight: 323,
  subImages: 330, extraSamples: 338, sampleFormat: 339, jpegTables: 347,
  subsampling: 530, blackAndWhite: 532, dngVersion: 50706,
};
export const PHOTOMETRIC = { whiteIsZero: 0, grey: 1, rgb: 2, palette: 3, cmyk: 5, yCbCr: 6, sensorMosaic: 32803 };
export const JPEG_COMPRESSION = 7;
export const FAX_COMPRESSIONS = [2, 3, 4];

const COLOUR_SAMPLES: Record<number, number | undefined> = { 0: 1, 1: 1, 3: 1, 5: 4 };
const EXTRA_SAMPLES = ['other', 'premultiplied', 'alpha'] as const;

/** How one picture of a TIFF is stored. */
export interface TiffPage {
  isLittle: boolean;
  fields: Field[];
  /** Empty for a missing field. A fraction gives two. */
  numbers(tag: number): number[];
  width: number;
  height: number;
  depth: number;
  samples: number;
  photometric: number;
  compression: number;
  isPlanar: boolean;
  /** What the sample after the colours holds, if there is one. "other" is such as a saved selection. */
  extra?: (typeof EXTRA_SAMPLES)[number];
}

export function readPage(bytes: Uint8Array, fields: Field[] = readFirstDirectory(bytes)): TiffPage {
  const isLittle = isLittleEndian(bytes);
  const numbers = (tag: number): number[] => {
    const found = fieldOf(fields, tag);
    return found ? integersOf(found, isLittle) : [];
  };
  const first = (tag: number, otherwise: number): number => numbers(tag)[0] ?? otherwise;
  const samples = first(TAG.samples, 1);
  const photometric = first(TAG.photometric, samples < 3 ? PHOTOMETRIC.grey : PHOTOMETRIC.rgb);
  return {
    isLittle,
    fields,
    numbers,
    width: first(TAG.width, 0),
    height: first(TAG.height, 0),
    depth: first(TAG.depth, 1),
    samples,
    photometric,
    compression: first(TAG.compression, 1),
    isPlanar: samples > 1 && first(TAG.planar, 1) === 2,
    extra: samples > (COLOUR_SAMPLES[photometric] ?? 3) ? EXTRA_SAMPLES[first(TAG.extraSamples, 2)] : undefined,
  };
}
