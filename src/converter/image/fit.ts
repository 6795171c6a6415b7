import { buildExifBlock, buildXmpPacket } from '../metadata/image';
import type { RunContext } from '../pipeline';
import { fitImage } from '../target-size/fit-image';
import type { OutputSpec } from '../types';
import { commandFor, convertTo, type PictureInput, rawInput } from './command';
import { type Encoded, encodePicture } from './encode';
import type { PictureTags } from './encoders/encoder';
import type { ImagePlan } from './plan';
import { canSample, sampleSizes } from './sample';

const DECODED_FRACTION = 0.25;

/** Decodes and edits once, to raw pixels that every pass of the search then reads. */
export async function encodeToTarget(
  input: PictureInput,
  plan: ImagePlan,
  tags: PictureTags,
  output: OutputSpec & { targetSizeBytes: number },
  context: RunContext,
): Promise<Encoded & { encodes: number }> {
  const { limits } = context.capabilities;
  const { size, pixelFormat } = plan;
  const rawPath = `${context.dir}/pixels.raw`;
  // Without a frame count, FFmpeg can write a still twice.
  const rawOutput = ['-frames:v', '1', '-c:v', 'rawvideo', '-threads', '1', '-f', 'rawvideo', rawPath];
  await context.encode(commandFor(input, convertTo(size, pixelFormat), rawOutput, limits));
  const pixels = rawInput(rawPath, size, pixelFormat, limits);
  const blocks = [tags.icc, buildExifBlock(tags.metadata), buildXmpPacket(tags.metadata)];

  const { result, encodes } = await fitImage({
    targetBytes: output.targetSizeBytes,
    size,
    keepSize: output.width !== undefined || output.height !== undefined,
    fixedBytes: blocks.reduce((sum, block) => sum + (block?.length ?? 0), 0),
    sample: canSample(size) ? (qualities) => sampleSizes(pixels, plan, qualities, context) : undefined,
    encode({ pass, ...trial }) {
      const fraction = 0.9 - (0.9 - DECODED_FRACTION) / (pass + 1);
      context.report({ fraction, stage: pass ? 'refitting' : 'converting' });
      return encodePicture(pixels, { ...plan, ...trial }, tags, context);
    },
  });
  return { ...result, encodes };
}
