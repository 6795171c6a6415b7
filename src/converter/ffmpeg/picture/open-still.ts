import { splitPalette } from '../../codecs/picture/png-palette';
import { parseOrRefuse } from '../../containers/guards';
import { pngProfile } from '../../containers/icc/png-colour';
import { closedJpeg, EOI, segmentsBefore, SOS, splitJpeg } from '../../containers/jpeg';
import { pngChunks } from '../../containers/png';
import { firstWebpFrame } from '../../containers/webp';
import type { SourceContext } from '../../engine/context';
import { readColourTags } from '../../metadata/image/source-profile';
import type { ImageFacts } from '../../model/picture-facts';
import type { Size } from '../../model/types';
import type { PicturePlan } from '../../plan/picture/picture-plan';
import type { FlatContainer } from '../../probe/picture/header';
import { CLUT_SIZE, cmykCorrection } from './cmyk';
import { rawInput, STRICT, type PictureInput } from './command';
import type { Decoded } from './cut-out';
import { wholeView } from './framing';
import { openTiff } from './open-tiff';
import { jpegOptions, rewrappedInput, stillInput } from './still-input';

type FlatImage = ImageFacts & { container: FlatContainer };
type Decoding = Pick<PicturePlan, 'lowres' | 'keepsPalette'>;

/** Tone mapping takes YUV. */
const HDR_CODING = { matrix: 'bt2020nc', range: 'tv' } as const;
const TO_HDR_CODING = ['scale=out_color_matrix=bt2020:out_range=tv', 'format=yuva444p10le'];

/** Without an end marker, as in Samsung's panoramas, FFmpeg would take what follows the picture for damage. */
async function openJpeg(bytes: Uint8Array, options: string[], context: SourceContext): Promise<PictureInput> {
  const endsAt = (end: number): boolean => bytes[end - 2] === 0xff && bytes[end - 1] === EOI;
  return endsAt(bytes.length) || endsAt(splitJpeg(bytes).end)
    ? stillInput(context.input, 'jpeg', options, context)
    : rewrappedInput(closedJpeg(bytes), 'jpeg', options, context);
}

function firstScanStart(jpeg: Uint8Array): number {
  const { end } = segmentsBefore(SOS, jpeg);
  return end + 2 + 256 * jpeg[end + 2] + jpeg[end + 3];
}

async function openAnimatedWebp(
  bytes: Uint8Array,
  { width, height }: Size,
  context: SourceContext,
): Promise<PictureInput> {
  const { file, x, y } = parseOrRefuse(() => firstWebpFrame(bytes));
  const filters = ['format=rgba', `pad=${width}:${height}:${x}:${y}:color=white@0`];
  return { ...(await rewrappedInput(file, 'webp', STRICT, context)), filters };
}

async function decode(
  bytes: Uint8Array,
  image: FlatImage,
  { lowres, keepsPalette }: Decoding,
  context: SourceContext,
): Promise<PictureInput & Pick<Decoded, 'palette'>> {
  const { container } = image;
  if (container === 'tiff') return openTiff(bytes, context);
  if (container === 'jpeg') return openJpeg(bytes, jpegOptions(image.storedSize, lowres), context);
  if (container === 'webp' && image.animated) return openAnimatedWebp(bytes, image.storedSize, context);
  if (!keepsPalette)
    return { ...stillInput(context.input, container, STRICT, context), filters: image.hdr ? TO_HDR_CODING : [] };
  const { indexes, palette } = splitPalette(bytes);
  return { ...(await rewrappedInput(indexes, container, STRICT, context)), palette };
}

async function throughClut(input: PictureInput, clut: Uint8Array, context: SourceContext): Promise<PictureInput> {
  const path = `${context.dir}/clut.raw`;
  await context.files.write(path, [clut]);
  return {
    args: [...input.args, ...rawInput(path, CLUT_SIZE, 'rgb24', context.capabilities.limits).args],
    head: `${input.head}${[...input.filters, 'format=rgba'].join(',')}[plain];[plain][1:v]`,
    filters: ['haldclut'],
  };
}

/** Opens a picture of any container but HEIF. */
export async function openStill(
  bytes: Uint8Array,
  image: FlatImage,
  decoding: Decoding,
  context: SourceContext,
): Promise<Decoded> {
  const { container, storedSize, orientation, chromaStep, hasAlpha, isCmyk, hdr } = image;
  const input = await decode(bytes, image, decoding, context);
  // Reading a whole JPEG's tags means searching its megabytes of coded data for their end.
  const { icc } = readColourTags(container === 'jpeg' ? bytes.subarray(0, firstScanStart(bytes)) : bytes);
  const clut = isCmyk && icc && cmykCorrection(icc);
  const [width, height] = [storedSize.width, storedSize.height].map((side) => Math.ceil(side / 2 ** decoding.lowres));
  return {
    ...(clut ? await throughClut(input, clut, context) : input),
    view: wholeView({ width, height }, orientation),
    chromaStep,
    hasAlpha,
    hdr: hdr && { ...hdr, ...HDR_CODING },
    icc: container === 'png' ? pngProfile(pngChunks(bytes), icc) : icc,
  };
}
