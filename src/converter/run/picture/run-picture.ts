import type { RunContext, RunOutcome } from '../../engine/context';
import { readWhole } from '../../engine/read-whole';
import { encodePicture } from '../../ffmpeg/picture/encode';
import { framingFilters } from '../../ffmpeg/picture/framing';
import { openHeif } from '../../ffmpeg/picture/open-heif';
import { openStill, stillInput, type OpenedPicture } from '../../ffmpeg/picture/open-still';
import { FLATTEN_ON_WHITE } from '../../ffmpeg/video/colour';
import { openFrame } from '../../ffmpeg/video/open-frame';
import { encodeToTarget } from '../../fit/picture/encode-to-target';
import { failure } from '../../model/failure';
import { targetBytesOf } from '../../model/recipe';
import type { Size } from '../../model/types';
import type { PicturePlan } from '../../plan/picture/picture-plan';
import { probeImage } from '../../probe/picture/probe-picture';
import { retag } from './retag';

interface Result {
  parts: Uint8Array[];
  size: Size;
  encodes: number;
}

async function open(plan: PicturePlan, context: RunContext): Promise<OpenedPicture> {
  const { image } = plan.request.source;
  if (!image) return openFrame(plan.request, context);
  const bytes = await readWhole(context.input, context);
  const { container } = image;
  if (container === 'heic' || container === 'avif') return openHeif(bytes, context);
  return openStill(bytes, { ...image, container }, plan.lowres, context);
}

async function copy({ request, size }: PicturePlan, context: RunContext): Promise<Result> {
  return { parts: await retag(request, context), size, encodes: 0 };
}

async function reencode(plan: PicturePlan, context: RunContext): Promise<Result> {
  const { icc, ...upright } = await open(plan, context);
  context.report({ fraction: 0.15, stage: 'converting' });
  const input = {
    ...upright,
    filters: [...upright.filters, ...framingFilters(plan.framing), ...(plan.flattens ? [FLATTEN_ON_WHITE] : [])],
  };
  const { tags: metadata, recipe } = plan.request;
  const targetBytes = targetBytesOf(recipe);
  if (targetBytes === undefined) {
    return { ...(await encodePicture(input, plan, { metadata, icc }, context)), encodes: 1 };
  }
  return encodeToTarget(input, plan, { metadata, icc }, targetBytes, context);
}

/** Nothing but a decode shows damage inside a JPEG's scan: it has no lengths or checksums. */
async function checkScan(path: string, { lowres }: PicturePlan, context: RunContext): Promise<void> {
  await context.encode([...stillInput(path, 'jpeg', lowres, context).args, '-f', 'null', '-']);
}

export async function runPicture(plan: PicturePlan, context: RunContext): Promise<RunOutcome> {
  const { parts, size, encodes } = await (plan.summary.isCopy ? copy : reencode)(plan, context);

  context.report({ fraction: 0.95, stage: 'finishing' });
  const path = `${context.dir}/output.${plan.format.extension}`;
  await context.files.write(path, parts);
  if (plan.summary.isCopy && plan.format.id === 'jpeg') await checkScan(path, plan, context);
  const written = await probeImage(path, context);
  if (written?.format !== plan.format.id || written.width !== size.width || written.height !== size.height) {
    throw failure('wrongOutput');
  }
  return { path, encodes };
}
