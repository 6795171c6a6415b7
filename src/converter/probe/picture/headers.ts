import { qualityOfTable } from '../../codecs/picture/jpeg';
import { textAt, viewOf } from '../../containers/bytes';
import { checkPixels, parseOrRefuse } from '../../containers/guards';
import { DQT, isFrameHeader, segmentsBefore, SOS } from '../../containers/jpeg';
import { pngChunks } from '../../containers/png';
import { integersOf, isLittleEndian, readFirstDirectory } from '../../containers/tiff';
import { WEBP_FLAGS, webpCanvas, webpChunks } from '../../containers/webp';
import { failure } from '../../model/failure';
import type { ImageContainer, ImageFacts } from '../../model/picture-facts';
import type { Size } from '../../model/types';

export type FlatContainer = Exclude<ImageContainer, 'heic' | 'avif'>;

/** The size is as stored, before any orientation. */
type Header = Size & Omit<ImageFacts, 'container' | 'orientation'>;

const PLAIN = { hasAlpha: false, isGrey: false, depth: 8, animated: false, bytesPerPixel: 4 };

function jpegHeader(bytes: Uint8Array): Header {
  const { segments } = segmentsBefore(SOS, bytes);
  const frame = segments.find(isFrameHeader);
  if (!frame) throw failure('damaged');
  const lumaTable = segments.find(({ marker, payload }) => marker === DQT && payload[0] === 0);
  const view = viewOf(frame.payload);
  const components = view.getUint8(5);
  const lumaSampling = view.getUint8(7);
  const samples = 1 + (components - 1) / Math.max(1, (lumaSampling >> 4) * (lumaSampling & 15));
  return {
    ...PLAIN,
    width: view.getUint16(3),
    height: view.getUint16(1),
    isGrey: components === 1,
    isCmyk: components === 4,
    quality: lumaTable && qualityOfTable(lumaTable.payload.subarray(1, 65)),
    // A progressive decoder also keeps 16-bit coefficients.
    bytesPerPixel: samples * (frame.marker === 0xc2 ? 2 : 1),
  };
}

function pngHeader(bytes: Uint8Array): Header {
  const chunks = pngChunks(bytes);
  const has = (type: string): boolean => chunks.some((chunk) => chunk.type === type);
  if (has('CgBI')) throw failure('unsupportedKind', { name: "Apple's optimised PNG files" });
  const view = viewOf(chunks[0].data);
  const [depth, colourType] = [view.getUint8(8), view.getUint8(9)];
  return {
    width: view.getUint32(0),
    height: view.getUint32(4),
    hasAlpha: Boolean(colourType & 4) || has('tRNS'),
    isGrey: !(colourType & 2),
    depth,
    animated: has('acTL'),
    bytesPerPixel: depth > 8 ? 8 : 4,
  };
}

function webpHeader(bytes: Uint8Array): Header {
  const { chunks, isComplete } = webpChunks(bytes);
  if (!isComplete) throw failure('cutOff');
  const { flags, ...size } = webpCanvas(chunks);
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
    throw failure('unsupportedKind', { name: 'Camera RAW files' });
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
