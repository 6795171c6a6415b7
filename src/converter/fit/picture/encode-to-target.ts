import { lengthOf } from '../../containers/bytes';
import type { SourceContext } from '../../engine/context';
import { branchingCommand, rawInput, rawOutput } from '../../ffmpeg/picture/command';
import { encodePicture, type Encoded } from '../../ffmpeg/picture/encode';
import { orientationFilters } from '../../ffmpeg/picture/framing';
import { scaleAndTurn, type Picture } from '../../ffmpeg/picture/picture';
import { buildExifBlock } from '../../metadata/image/exif/write';
import { buildXmpPacket } from '../../metadata/image/xmp/write';
import { failure } from '../../model/failure';
import { areaOf, isSameSize } from '../../model/geometry';
import type { Metadata } from '../../model/types';
import type { Ceiling } from '../../plan/picture/ceiling';
import { roughBytes } from '../../plan/picture/estimate';
import type { PicturePlan } from '../../plan/picture/picture-plan';
import { fitImage } from './fit-image';
import { choicesNear, estimateClosely, planSampling } from './sample';
import { fitCurve, typicalCurve } from './size-curve';

const DECODED_FRACTION = 0.25;

/** About how much of a file is its tags and its colour profile. */
export function fixedBytesOf({ icc }: Picture, metadata: Metadata): number {
  return lengthOf([icc, buildExifBlock(metadata), buildXmpPacket(metadata)].filter((block) => block !== undefined));
}

/** A photo waits in its own layout, which is under half the size of RGB and much faster to scale. */
function storedFormatOf({ request: { source }, pixelFormat }: PicturePlan): string {
  return source.image && source.image.chromaStep > 1 && !source.image.hasAlpha ? 'yuvj420p' : pixelFormat;
}

/** The scaler would only copy a phone's JPEG, for a twentieth of the whole search's time. */
function asStored(picture: Picture, { request: { source }, size }: PicturePlan, storedFormat: string): Picture {
  const upright = scaleAndTurn(picture, size, storedFormat);
  if (!source.image?.isPlainJpeg || areaOf(size) !== areaOf(source.image.storedSize) || !isSameSize(size, picture.size))
    return upright;
  return {
    ...upright,
    filters: [...picture.filters, `format=${storedFormat}`, ...orientationFilters(picture.orientation)],
  };
}

/** One launch decodes, edits and samples the picture. Every pass of the search then reads its raw pixels. */
export async function encodeToTarget(
  picture: Picture,
  plan: PicturePlan,
  ceiling: Ceiling,
  context: SourceContext,
): Promise<Encoded & { encodes: number }> {
  const { limits } = context.capabilities;
  const { size, encoder, request } = plan;
  const { search } = encoder;
  if (!search) throw failure('targetUnsupported', { format: plan.format.label });
  const encoding = { ...plan, search };
  const fixedBytes = fixedBytesOf(picture, request.tags);

  const [rawPath, storedFormat] = [`${context.dir}/pixels.raw`, storedFormatOf(plan)];
  const upright = asStored(picture, plan, storedFormat);
  const typical = typicalCurve((quality) => roughBytes(request, { ...plan, quality }));
  const sampling = planSampling(encoding, choicesNear(ceiling.bytes - fixedBytes, typical, encoding, ceiling), context);
  const branches = [...sampling.branches, { filters: [], output: rawOutput(rawPath) }];
  await context.encode(branchingCommand(upright, { filters: [], branches }, limits));
  const pixels = { ...upright, ...rawInput(rawPath, size, storedFormat, limits) };

  const { result, encodes } = await fitImage({
    ceiling,
    size,
    fixedBytes,
    qualityStep: search.qualityStep,
    topQuality: plan.quality,
    curve: fitCurve(typical, await sampling.finish(pixels)),
    estimate: (trial) => estimateClosely(pixels, storedFormat, { ...encoding, ...trial }, context),
    encode({ pass, ...trial }) {
      const fraction = 0.9 - (0.9 - DECODED_FRACTION) / (pass + 1);
      context.report({ fraction, stage: pass ? 'refitting' : 'converting' });
      return encodePicture(pixels, { ...plan, ...trial }, request.tags, context);
    },
  });
  return { ...result, encodes };
}
