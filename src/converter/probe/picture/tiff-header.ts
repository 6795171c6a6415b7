import { textAt } from '../../containers/bytes';
import { fieldOf, readDirectories } from '../../containers/tiff';
import {
  FAX_COMPRESSIONS,
  JPEG_COMPRESSION,
  PHOTOMETRIC,
  readPage,
  TAG,
  type TiffPage,
} from '../../containers/tiff-pixels/page';
import { readPieces, subsamplingOf } from '../../containers/tiff-pixels/pieces';
import { densityIn } from '../../metadata/image/exif/density';
import { failure } from '../../model/failure';
import { pixelAspectOf, type Header } from './header';

const { whiteIsZero, grey, rgb, palette, cmyk, yCbCr, sensorMosaic } = PHOTOMETRIC;

const [NONE, LZW, DEFLATE, PACK_BITS, OLD_DEFLATE] = [1, 5, 8, 32773, 32946];
/** What every platform's FFmpeg unpacks. */
const COMPRESSIONS = [NONE, LZW, DEFLATE, PACK_BITS, OLD_DEFLATE, JPEG_COMPRESSION, ...FAX_COMPRESSIONS];

type Names = Record<number, string | undefined>;
// prettier-ignore
const OTHER_COMPRESSIONS: Names = {
  6: 'old-style JPEG', 34661: 'JBIG', 34712: 'JPEG 2000', 34887: 'LERC', 34925: 'LZMA', 50000: 'Zstandard', 50001: 'WebP',
};
const OTHER_COLOURS: Names = { 8: 'Lab', 9: 'Lab', 10: 'Lab', 32844: 'LogL', 32845: 'LogLuv' };
const OTHER_SAMPLES: Names = { 2: 'signed', 3: 'floating-point', 5: 'complex', 6: 'complex' };

const GREY_LAYOUTS = ['1x1', '1x2', '1x4', '1x8', '1x16'];
/** For each kind of colour, the samples in a pixel and their bits that can be read. */
const LAYOUTS: Record<number, string[] | undefined> = {
  [whiteIsZero]: GREY_LAYOUTS,
  [grey]: [...GREY_LAYOUTS, '2x8', '2x16'],
  [rgb]: ['3x8', '3x16', '4x8', '4x16', '3x8 planar', '3x16 planar', '4x8 planar', '4x16 planar'],
  [palette]: ['1x1', '1x2', '1x4', '1x8'],
  [cmyk]: ['4x8', '4x16', '4x8 planar', '4x16 planar', '5x8'],
  [yCbCr]: ['3x8'],
};

/** FFmpeg gives a blank or garbled picture for most of these, and exits 0. */
function unreadableFeature(page: TiffPage): string | undefined {
  const { photometric, compression, samples, depth, isPlanar } = page;
  const [layouts, sampleKind] = [LAYOUTS[photometric], OTHER_SAMPLES[page.numbers(TAG.sampleFormat)[0]]];
  if (!layouts) return `${OTHER_COLOURS[photometric] ?? 'an unknown kind of'} colour`;
  if (sampleKind) return `${sampleKind} samples`;
  if (!COMPRESSIONS.includes(compression)) return `${OTHER_COMPRESSIONS[compression] ?? 'an unknown'} compression`;
  const arrangement = isPlanar ? ' planar' : '';
  const channels = `${samples}${arrangement} ${samples > 1 ? 'channels' : 'channel'} of ${depth} bits`;
  if (!layouts.includes(`${samples}x${depth}${arrangement}`)) {
    return photometric === palette ? `a palette and ${channels}` : channels;
  }
  if (compression === JPEG_COMPRESSION && (isPlanar || ![1, 3].includes(samples))) {
    return `JPEG compression and ${channels}`;
  }
  return photometric === yCbCr && page.numbers(TAG.predictor)[0] > 1 ? 'YCbCr colour and a predictor' : undefined;
}

/** A thumbnail, a level of a pyramid or a mask. */
const isCompanion = (page: TiffPage): boolean => Boolean(page.numbers(TAG.subfileType)[0] & 0b101);

function isCameraRaw(bytes: Uint8Array, page: TiffPage): boolean {
  // Nikon and Sony put a small preview first, and the sensor's data in a directory beneath it.
  if (fieldOf(page.fields, TAG.dngVersion) || (isCompanion(page) && fieldOf(page.fields, TAG.subImages))) return true;
  return page.photometric === sensorMosaic || textAt(bytes, 8, 2) === 'CR';
}

export function tiffHeader(bytes: Uint8Array): Header {
  const page = readPage(bytes);
  if (isCameraRaw(bytes, page)) throw failure('unsupportedKind', { name: 'Camera RAW files' });
  const feature = unreadableFeature(page);
  if (feature) throw failure('unsupportedKind', { name: `TIFF files with ${feature}` });
  const { width, height, depth, samples, photometric, compression, extra } = page;
  const isAssembled = readPieces(bytes, page).isTiled || compression === JPEG_COMPRESSION;
  return {
    storedSize: { width, height },
    pixelAspect: pixelAspectOf(densityIn(page.fields, page.isLittle)),
    hasAlpha: extra === 'alpha' || extra === 'premultiplied',
    isGrey: photometric === whiteIsZero || photometric === grey,
    isCmyk: photometric === cmyk,
    chromaStep: photometric === yCbCr ? Math.max(1, ...subsamplingOf(page)) : 1,
    depth,
    animated: false,
    pages: readDirectories(bytes).filter((fields) => !isCompanion(readPage(bytes, fields))).length,
    bytesPerPixel: samples * Math.ceil(depth / 8) * (isAssembled ? 2 : 1),
  };
}
