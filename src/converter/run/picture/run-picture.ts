import type { RunContext, RunOutcome } from '../../engine/context';
import { openPicture } from '../../ffmpeg/picture/open-picture';
import { jpegOptions, stillInput } from '../../ffmpeg/picture/still-input';
import { encodeNoLarger } from '../../fit/picture/encode-no-larger';
import { encodeToTarget } from '../../fit/picture/encode-to-target';
import { failure } from '../../model/failure';
import { applicable } from '../../model/notices';
import type { Size } from '../../model/types';
import { unfilledNotice } from '../../plan/picture/notices';
import type { PicturePlan } from '../../plan/picture/picture-plan';
import { probeImage } from '../../probe/picture/probe-picture';
import { retag } from './retag';

interface Result extends Omit<RunOutcome, 'path'> {
  parts: Uint8Array[];
  size: Size;
}

async function produce(plan: PicturePlan, context: RunContext): Promise<Result> {
  const { request, summary, size, ceiling } = plan;
  if (summary.isCopy) return { parts: await retag(request, context), size, encodes: 0 };

  const picture = await openPicture(plan, context);
  context.report({ fraction: 0.15, stage: 'converting' });
  if (!ceiling) return encodeNoLarger(picture, plan, context);
  const fitted = await encodeToTarget(picture, plan, ceiling, context);
  const isForetold = plan.notices.some(({ code }) => code === 'pictureUnderTarget');
  return { ...fitted, notices: applicable([!isForetold && unfilledNotice(fitted.sizeBytes, request.recipe)]) };
}

/** Nothing but a decode shows damage inside a JPEG's scan: it has no lengths or checksums. */
async function checkScan(path: string, { request, lowres }: PicturePlan, context: RunContext): Promise<void> {
  const { image } = request.source;
  if (image?.container !== 'jpeg') return;
  await context.encode([
    ...stillInput(path, 'jpeg', jpegOptions(image.storedSize, lowres), context).args,
    '-f',
    'null',
    '-',
  ]);
}

export async function runPicture(plan: PicturePlan, context: RunContext): Promise<RunOutcome> {
  const { parts, size, encodes, notices } = await produce(plan, context);

  context.report({ fraction: 0.95, stage: 'finishing' });
  const path = `${context.dir}/output.${plan.format.extension}`;
  await context.files.write(path, parts);
  if (plan.summary.isCopy) await checkScan(path, plan, context);
  const written = await probeImage(path, context);
  if (written?.format !== plan.format.id || written.width !== size.width || written.height !== size.height) {
    throw failure('wrongOutput');
  }
  return { path, encodes, notices };
}
