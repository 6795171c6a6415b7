import { viewOf } from '../../containers/bytes';
import { checkPixels, parseOrRefuse } from '../../containers/guards';
import { hdrColour } from '../../containers/icc/code-points';
import { pngCodePoints } from '../../containers/icc/png-colour';
import { pngChunks } from '../../containers/png';
import { dataOf, WEBP_FLAGS, webpCanvas, webpChunks } from '../../containers/webp';
import { CM_PER_INCH } from '../../metadata/image/density';
import { pngDensity } from '../../metadata/image/png/density';
import { failure } from '../../model/failure';
import { pixelAspectOf, PLAIN, type FlatContainer, type Header } from './header';
import { jpegHeader } from './jpeg-header';
import { tiffHeader } from './tiff-header';

const PNG_FLAGS = { palette: 1, colour: 2, alpha: 4 };

function pngHeader(bytes: Uint8Array): Header {
  const chunks = pngChunks(bytes);
  const has = (type: string): boolean => Boolean(dataOf(chunks, type));
  if (has('CgBI')) throw failure('unsupportedKind', { name: "Apple's optimised PNG files" });
  const view = viewOf(chunks[0].data);
  const storedSize = { width: view.getUint32(0), height: view.getUint32(4) };
  checkPixels(storedSize);
  if (!has('IEND')) throw failure('cutOff');

  const [depth, flags] = [view.getUint8(8), view.getUint8(9)];
  return {
    ...PLAIN,
    storedSize,
    pixelAspect: pixelAspectOf(pngDensity(chunks)),
    hasAlpha: Boolean(flags & PNG_FLAGS.alpha) || has('tRNS'),
    isGrey: !(flags & PNG_FLAGS.colour),
    hasPalette: Boolean(flags & PNG_FLAGS.palette),
    depth,
    hdr: hdrColour(pngCodePoints(chunks)),
    animated: has('acTL'),
    bytesPerPixel: depth > 8 ? 8 : 4,
  };
}

function webpHeader(bytes: Uint8Array): Header {
  const { chunks, isComplete } = webpChunks(bytes);
  if (!isComplete) throw failure('cutOff');
  const { flags, ...storedSize } = webpCanvas(chunks);
  return {
    ...PLAIN,
    storedSize,
    hasAlpha: Boolean(flags & WEBP_FLAGS.alpha),
    chromaStep: dataOf(chunks, 'VP8 ') ? 2 : 1,
    animated: Boolean(flags & WEBP_FLAGS.animation),
  };
}

function bmpHeader(bytes: Uint8Array): Header {
  const view = viewOf(bytes);
  if (view.getUint32(14, true) === 12) {
    return { ...PLAIN, storedSize: { width: view.getUint16(18, true), height: view.getUint16(20, true) } };
  }
  return {
    ...PLAIN,
    storedSize: { width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)) },
    pixelAspect: pixelAspectOf({
      across: view.getInt32(38, true),
      down: view.getInt32(42, true),
      unitsPerInch: CM_PER_INCH / 100,
    }),
    hasAlpha: view.getUint16(28, true) === 32,
  };
}

const READERS = { jpeg: jpegHeader, png: pngHeader, webp: webpHeader, tiff: tiffHeader, bmp: bmpHeader };

/** ffprobe would decode the whole picture to learn this, which is too late for the pixel limit. */
export function readHeader(container: FlatContainer, bytes: Uint8Array): Header {
  const header = parseOrRefuse(() => READERS[container](bytes));
  checkPixels(header.storedSize);
  return header;
}
