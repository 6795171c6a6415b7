import { sum } from '../../../utils/numbers';
import { qualityOfTable } from '../../codecs/picture/jpeg';
import { viewOf } from '../../containers/bytes';
import { COM, DQT, EOI, hasPrefix, isFrameHeader, segmentsBefore, SOS, type Segment } from '../../containers/jpeg';
import { isLittleEndian, readFirstDirectory } from '../../containers/tiff';
import { densityIn } from '../../metadata/image/exif/density';
import { bodiesOf, jfifDensity } from '../../metadata/image/jpeg/segments';
import { failure } from '../../model/failure';
import { pixelAspectOf, PLAIN, type Header } from './header';

const PROGRESSIVE = 0xc2;
const FIRST_ARITHMETIC = 0xc9;
const COEFFICIENTS = 64;

function statedPixelAspect(segments: Segment[]): number | undefined {
  const [[jfif], [exif]] = [bodiesOf('jfif', segments), bodiesOf('exif', segments)];
  return (
    pixelAspectOf(jfifDensity(jfif)) ?? pixelAspectOf(exif && densityIn(readFirstDirectory(exif), isLittleEndian(exif)))
  );
}

/** Decoding shows a scan that is cut short, but not whole scans that are missing: the picture is just blurred. */
function lacksLaterScans(bytes: Uint8Array, components: number): boolean {
  const { segments, end } = segmentsBefore(EOI, bytes);
  const finished = segments.map(({ marker, payload }) => {
    const [first, last, bits] = payload.subarray(-3);
    return marker === SOS && (bits & 15) === 0 ? payload[0] * (last - first + 1) : 0;
  });
  return bytes[end + 1] !== EOI && sum(finished) < components * COEFFICIENTS;
}

function isPlain({ payload }: Segment, segments: Segment[]): boolean {
  const [depth, components, luma, blue, red] = [0, 5, 7, 10, 13].map((at) => payload[at]);
  const isLimitedRange = segments.some((segment) => hasPrefix(segment, COM, 'CS=ITU601'));
  return depth === 8 && components === 3 && luma === 0x22 && blue === 0x11 && red === 0x11 && !isLimitedRange;
}

export function jpegHeader(bytes: Uint8Array): Header {
  const { segments } = segmentsBefore(SOS, bytes);
  const frame = segments.find(isFrameHeader);
  if (!frame) throw failure('damaged');
  if (frame.marker >= FIRST_ARITHMETIC) throw failure('unsupportedKind', { name: 'JPEG files with arithmetic coding' });
  const view = viewOf(frame.payload);
  const components = view.getUint8(5);
  const isProgressive = frame.marker === PROGRESSIVE;
  if (isProgressive && lacksLaterScans(bytes, components)) throw failure('cutOff');

  const [across, down] = [view.getUint8(7) >> 4 || 1, view.getUint8(7) & 15 || 1];
  const lumaTable = segments.find(({ marker, payload }) => marker === DQT && payload[0] === 0);
  return {
    ...PLAIN,
    storedSize: { width: view.getUint16(3), height: view.getUint16(1) },
    pixelAspect: statedPixelAspect(segments),
    isGrey: components === 1,
    isCmyk: components === 4,
    chromaStep: components === 3 ? Math.max(across, down) : 1,
    isPlainJpeg: isPlain(frame, segments),
    quality: lumaTable && qualityOfTable(lumaTable.payload.subarray(1, 1 + COEFFICIENTS)),
    // A progressive decoder also keeps 16-bit coefficients.
    bytesPerPixel: (1 + (components - 1) / (across * down)) * (isProgressive ? 3 : 1),
  };
}
