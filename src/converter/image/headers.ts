import { ConversionError, MESSAGES, UnsupportedError } from '../errors';
import { integersOf, isLittleEndian, readFirstDirectory } from '../metadata/image/ifd';
import { WEBP_FLAGS } from '../metadata/image/webp';
import type { Size } from '../types';
import { textAt, u24At, viewOf } from '../bytes';
import { qualityOfTable } from './encoders/jpeg';
import type { ImageContainer, ImageFacts } from './facts';
import { checkPixels, parseOrRefuse } from './guards';

export type FlatContainer = Exclude<ImageContainer, 'heic' | 'avif'>;

/** The size is as stored, before any orientation. */
type Header = Size & Omit<ImageFacts, 'container' | 'orientation'>;

const PLAIN = { hasAlpha: false, isGrey: false, depth: 8, animated: false, bytesPerPixel: 4 };

const JPEG_TABLES = 0xdb;
const isFrameMarker = (marker: number): boolean => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

function jpegHeader(bytes: Uint8Array): Header {
  const view = viewOf(bytes);
  let quality: number | undefined;
  for (let at = 2; at >= 0; at = bytes.indexOf(0xff, at)) {
    const marker = view.getUint8(at + 1);
    if (marker === JPEG_TABLES && bytes[at + 4] === 0) quality = qualityOfTable(bytes.subarray(at + 5, at + 69));
    if (!isFrameMarker(marker)) {
      at += marker === 0xff || marker === 0 ? 1 : 2 + view.getUint16(at + 2);
      continue;
    }
    const components = view.getUint8(at + 9);
    const lumaSampling = view.getUint8(at + 11);
    const samples = 1 + (components - 1) / Math.max(1, (lumaSampling >> 4) * (lumaSampling & 15));
    return {
      ...PLAIN,
      width: view.getUint16(at + 7),
      height: view.getUint16(at + 5),
      isGrey: components === 1,
      isCmyk: components === 4,
      quality,
      // A progressive decoder also keeps 16-bit coefficients.
      bytesPerPixel: samples * (marker === 0xc2 ? 2 : 1),
    };
  }
  throw new ConversionError(MESSAGES.unreadable);
}

function pngHeader(bytes: Uint8Array): Header {
  const view = viewOf(bytes);
  const chunks = new Set<string>();
  for (let at = 8; !chunks.has('IDAT'); at += 12 + view.getUint32(at)) chunks.add(textAt(bytes, at + 4));
  if (chunks.has('CgBI')) throw new UnsupportedError("Apple's optimised PNG files can't be read by this app.");
  const [depth, colourType] = [view.getUint8(24), view.getUint8(25)];
  return {
    width: view.getUint32(16),
    height: view.getUint32(20),
    hasAlpha: Boolean(colourType & 4) || chunks.has('tRNS'),
    isGrey: !(colourType & 2),
    depth,
    animated: chunks.has('acTL'),
    bytesPerPixel: depth > 8 ? 8 : 4,
  };
}

function webpHeader(bytes: Uint8Array): Header {
  const view = viewOf(bytes);
  if (view.getUint32(4, true) + 8 > bytes.length + 1) throw new ConversionError(MESSAGES.unreadable);
  const type = textAt(bytes, 12);
  if (type === 'VP8 ') {
    return { ...PLAIN, width: view.getUint16(26, true) & 0x3fff, height: view.getUint16(28, true) & 0x3fff };
  }
  if (type === 'VP8L') {
    const bits = view.getUint32(21, true);
    const hasAlpha = Boolean((bits >> 28) & 1);
    return { ...PLAIN, width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1, hasAlpha };
  }
  const flags = view.getUint8(20);
  const size = { width: u24At(bytes, 24) + 1, height: u24At(bytes, 27) + 1 };
  return {
    ...PLAIN,
    ...size,
    hasAlpha: Boolean(flags & WEBP_FLAGS.alpha),
    animated: Boolean(flags & WEBP_FLAGS.animation),
  };
}

const TIFF = {
  subfileType: 254,
  width: 256,
  height: 257,
  depth: 258,
  photometric: 262,
  samples: 277,
  subImages: 330,
  dngVersion: 50706,
};
const TIFF_CMYK = 5;
const TIFF_SENSOR_MOSAIC = 32803;

function tiffHeader(bytes: Uint8Array): Header {
  const entries = new Map(readFirstDirectory(bytes).map((field) => [field.tag, field]));
  const first = (tag: number): number | undefined => {
    const field = entries.get(tag);
    return field && integersOf(field, isLittleEndian(bytes))[0];
  };
  const [depth, samples, photometric] = [
    first(TIFF.depth) ?? 1,
    first(TIFF.samples) ?? 1,
    first(TIFF.photometric) ?? 2,
  ];
  // Nikon and Sony put a small preview first, and the sensor's data in a directory beneath it.
  const isPreview = first(TIFF.subfileType) === 1 && entries.has(TIFF.subImages);
  if (isPreview || photometric === TIFF_SENSOR_MOSAIC || entries.has(TIFF.dngVersion) || textAt(bytes, 8, 2) === 'CR') {
    throw new UnsupportedError("Camera RAW files can't be read by this app.");
  }
  return {
    width: first(TIFF.width) ?? 0,
    height: first(TIFF.height) ?? 0,
    hasAlpha: photometric === TIFF_CMYK ? samples > 4 : samples % 2 === 0,
    isGrey: photometric < 2,
    isCmyk: photometric === TIFF_CMYK,
    depth,
    animated: false,
    bytesPerPixel: samples * Math.ceil(depth / 8),
  };
}

function bmpHeader(bytes: Uint8Array): Header {
  const view = viewOf(bytes);
  if (view.getUint32(14, true) === 12) {
    return { ...PLAIN, width: view.getUint16(18, true), height: view.getUint16(20, true) };
  }
  const hasAlpha = view.getUint16(28, true) === 32;
  return { ...PLAIN, width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)), hasAlpha };
}

const READERS = { jpeg: jpegHeader, png: pngHeader, webp: webpHeader, tiff: tiffHeader, bmp: bmpHeader };

/** ffprobe would decode the whole picture to learn this, which is too late for the pixel limit. */
export function readHeader(container: FlatContainer, bytes: Uint8Array): Header {
  const header = parseOrRefuse(() => READERS[container](bytes));
  checkPixels(header);
  return header;
}
