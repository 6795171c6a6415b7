import { ConversionError, MESSAGES } from '../errors';
import type { RunContext, RunOutcome } from '../pipeline';
import type { ConversionRequest, Size } from '../types';
import { encodePicture } from './encode';
import { encodeToTarget } from './fit';
import { readWhole } from './guards';
import { openFrame } from './open-frame';
import { openHeif } from './open-heif';
import { type OpenedPicture, openStill, stillInput } from './open-still';
import { type ImagePlan, planImage } from './plan';
import { probeImage } from './probe';
import { readColourTags } from './source-profile';

interface Result {
  parts: Uint8Array[];
  size: Size;
  encodes: number;
}

async function open(request: ConversionRequest, plan: ImagePlan, context: RunContext): Promise<OpenedPicture> {
  const { image } = request.source;
  if (!image) return openFrame(request, context);
  const bytes = await readWhole(context.input, context);
  const { container } = image;
  if (container === 'heic' || container === 'avif') return openHeif(bytes, context);
  return openStill(bytes, { ...image, container }, plan.lowres, context);
}

/** The pixels stay as stored, so their orientation and their profile, of any kind, stay too. */
async function retag({ output }: ConversionRequest, plan: ImagePlan, context: RunContext): Promise<Result> {
  context.report({ fraction: 0.1, stage: 'copying' });
  const bytes = await readWhole(context.input, context);
  const tags = { ...readColourTags(bytes), metadata: output.metadata, asStored: true };
  const parts = plan.encoder.wrap(bytes, plan.size, tags);
  return { parts, size: plan.size, encodes: 0 };
}

async function reencode(request: ConversionRequest, plan: ImagePlan, context: RunContext): Promise<Result> {
  const { icc, ...upright } = await open(request, plan, context);
  context.report({ fraction: 0.15, stage: 'converting' });
  const input = { ...upright, filters: [...upright.filters, ...plan.filters] };
  const { metadata, targetSizeBytes } = request.output;
  if (targetSizeBytes === undefined) {
    return { ...(await encodePicture(input, plan, { metadata, icc }, context)), encodes: 1 };
  }
  return encodeToTarget(input, plan, { metadata, icc }, { ...request.output, targetSizeBytes }, context);
}

/** Nothing but a decode shows damage inside a JPEG's scan: it has no lengths or checksums. */
async function checkScan(path: string, { lowres }: ImagePlan, context: RunContext): Promise<void> {
  await context.encode([...stillInput(path, 'jpeg', lowres, context).args, '-f', 'null', '-']);
}

export async function runImage(request: ConversionRequest, context: RunContext): Promise<RunOutcome> {
  const plan = planImage(request, context.capabilities);
  const { parts, size, encodes } = await (plan.isCopy ? retag : reencode)(request, plan, context);

  context.report({ fraction: 0.95, stage: 'finishing' });
  const path = `${context.dir}/output.${plan.format.extension}`;
  await context.files.write(path, parts);
  if (plan.isCopy && plan.format.id === 'jpeg') await checkScan(path, plan, context);
  const written = await probeImage(path, context);
  if (written?.format !== plan.format.id || written.width !== size.width || written.height !== size.height) {
    throw new ConversionError(MESSAGES.damaged, { cause: written });
  }
  return { path, encodes };
}
