import { lengthOf } from '../../containers/bytes';
import type { SourceContext } from '../../engine/context';
import { branchingCommand, convertTo, rawInput, type PictureInput } from '../../ffmpeg/picture/command';
import { encodePicture, type Encoded } from '../../ffmpeg/picture/encode';
import type { PictureTags } from '../../metadata/image/blocks';
import { buildExifBlock } from '../../metadata/image/write-exif';
import { buildXmpPacket } from '../../metadata/image/write-xmp';
import { failure } from '../../model/failure';
import type { PicturePlan } from '../../plan/picture/picture-plan';
import { fitImage } from './fit-image';
import { planSampling, rehearse } from './sample';
import { fitCurve } from './size-curve';

const DECODED_FRACTION = 0.25;

/** One launch decodes, edits and samples the picture. Every pass of the search then reads its raw pixels. */
export async function encodeToTarget(
  input: PictureInput,
  plan: PicturePlan,
  tags: PictureTags,
  targetBytes: number,
  context: SourceContext,
): Promise<Encoded & { encodes: number }> {
  const { limits } = context.capabilities;
  const { size, storedFormat, encoder } = plan;
  const { search } = encoder;
  if (!search) throw failure('targetUnsupported', { format: plan.format.label });
  const encoding = { ...plan, search };
  const keepSize = plan.request.recipe.resolution.kind !== 'auto';
  const blocks = [tags.icc, buildExifBlock(tags.metadata), buildXmpPacket(tags.metadata)];
  const fixedBytes = lengthOf(blocks.filter((block) => block !== undefined));

  const rawPath = `${context.dir}/pixels.raw`;
  const raw = { filters: [], output: ['-c:v', 'rawvideo', '-threads', '1', '-f', 'rawvideo', rawPath] };
  const sampling = planSampling(encoding, targetBytes - fixedBytes, keepSize, context);
  const decoded = { filters: convertTo(size, storedFormat), branches: [raw, ...sampling.branches] };
  await context.encode(branchingCommand(input, decoded, limits));
  const pixels = rawInput(rawPath, size, storedFormat, limits);
  const typicalBytes = (quality: number): number => encoder.density(quality) * size.width * size.height;

  const { result, encodes } = await fitImage({
    targetBytes,
    size,
    keepSize,
    fixedBytes,
    qualityStep: search.qualityStep,
    topQuality: search.topQuality,
    curve: fitCurve(typicalBytes, await sampling.finish(pixels)),
    rehearse: (trial) => rehearse(pixels, storedFormat, { ...encoding, ...trial }, context),
    encode({ pass, ...trial }) {
      const fraction = 0.9 - (0.9 - DECODED_FRACTION) / (pass + 1);
      context.report({ fraction, stage: pass ? 'refitting' : 'converting' });
      return encodePicture(pixels, { ...plan, ...trial }, tags, context);
    },
  });
  return { ...result, encodes };
}
