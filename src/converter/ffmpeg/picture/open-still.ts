import { parseOrRefuse } from '../../containers/guards';
import { rgbProfile } from '../../containers/icc/profile';
import { firstWebpFrame } from '../../containers/webp';
import type { SourceContext } from '../../engine/context';
import { readColourTags } from '../../metadata/image/source-profile';
import type { ImageFacts } from '../../model/picture-facts';
import { readHeader, type FlatContainer } from '../../probe/picture/headers';
import { CLUT_SIZE, cmykCorrection } from './cmyk';
import { inputArgs, rawInput, STRICT, type PictureInput } from './command';
import { orientationFilters } from './framing';

export interface OpenedPicture extends PictureInput {
  icc?: Uint8Array;
}

const DECODERS: Record<FlatContainer, string> = { jpeg: 'mjpeg', png: 'png', webp: 'webp', tiff: 'tiff', bmp: 'bmp' };

/** FFmpeg versions disagree on applying the orientation tag, so that is turned off. */
export function stillOptions(container: FlatContainer): string[] {
  return ['-noautorotate', '-f', 'image2', '-pattern_type', 'none', '-c:v', DECODERS[container]];
}

export function stillInput(
  path: string,
  container: FlatContainer,
  lowres: number,
  context: SourceContext,
): PictureInput {
  // Strict TIFF decoding would stop at any tag that FFmpeg doesn't know.
  const checks = container === 'tiff' ? ['-xerror'] : STRICT;
  const options = [...checks, ...stillOptions(container)];
  if (lowres) options.push('-lowres', `${lowres}`);
  return { args: inputArgs(path, options, context.capabilities.limits), head: '[0:v]', filters: [] };
}

async function openAnimatedWebp(bytes: Uint8Array, context: SourceContext): Promise<PictureInput> {
  const { width, height } = readHeader('webp', bytes);
  const { file, x, y } = parseOrRefuse(() => firstWebpFrame(bytes));
  const path = `${context.dir}/first-frame`;
  await context.files.write(path, file);
  const filters = ['format=rgba', `pad=${width}:${height}:${x}:${y}:color=white@0`];
  return { ...stillInput(path, 'webp', 0, context), filters };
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

/** Opens a picture that FFmpeg reads by itself, upright. */
export async function openStill(
  bytes: Uint8Array,
  { container, animated, orientation, isCmyk }: ImageFacts & { container: FlatContainer },
  lowres: number,
  context: SourceContext,
): Promise<OpenedPicture> {
  const decoded =
    container === 'webp' && animated
      ? await openAnimatedWebp(bytes, context)
      : stillInput(context.input, container, lowres, context);
  const { icc } = readColourTags(bytes);
  const clut = isCmyk && icc && cmykCorrection(icc);
  const input = clut ? await throughClut(decoded, clut, context) : decoded;
  const filters = [...input.filters, ...orientationFilters(orientation)];
  return { ...input, filters, icc: rgbProfile(icc) };
}
