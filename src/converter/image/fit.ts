import { lengthOf } from '../bytes';
import { ConversionError } from '../errors';
import { isAutoSize } from '../geometry';
import { buildExifBlock, buildXmpPacket, type PictureTags } from '../metadata/image';
import type { RunContext } from '../pipeline';
import { fitImage } from '../target-size/fit-image';
import { fitCurve } from '../target-size/image-model';
import type { OutputSpec } from '../types';
import { branchingCommand, convertTo, type PictureInput, rawInput } from './command';
import { type Encoded, encodePicture } from './encode';
import type { ImagePlan } from './plan';
import { planSampling, rehearse } from './sample';

const DECODED_FRACTION = 0.25;

/** One launch decodes, edits and samples the picture. Every pass of the search then reads its raw pixels. */
export async function encodeToTarget(
  input: PictureInput,
  plan: ImagePlan,
  tags: PictureTags,
  output: OutputSpec & { targetSizeBytes: number },
  context: RunContext,
): Promise<Encoded & { encodes: number }> {
  const { limits } = context.capabilities;
  const { size, storedFormat, encoder } = plan;
  const { search } = encoder;
  if (!search) throw new ConversionError(`${plan.format.label} can't be fitted to a size.`);
  const encoding = { ...plan, search };
  const targetBytes = output.targetSizeBytes;
  const keepSize = !isAutoSize(output);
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
