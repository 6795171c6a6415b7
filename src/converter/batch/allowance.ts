import type { ConversionJob } from '../model/job';
import type { FilesPort } from '../model/ports';
import type { SizeChoice } from '../model/recipe';
import type { SourceMedia } from '../model/source';
import { createJob } from '../plan/output-spec';
import { largestTarget } from '../plan/validate';
import { atSize } from './batch-recipe';

/** The most that one file of a batch may take. */
export interface Allowance {
  bytes: number;
  /** The file may well fit at its own quality, so that is tried first. */
  mayFitAsItIs: boolean;
  /** For a share of a total that proves too small. False where the other files can't spare that much. */
  raiseTo?(bytes: number): boolean;
}

/** A target must be smaller than its source. */
export const targetWithin = (bytes: number, { sizeBytes }: SourceMedia): SizeChoice => ({
  kind: 'target',
  bytes: Math.max(1, bytes < sizeBytes ? bytes : largestTarget(sizeBytes)),
});

function jobAtSize(job: ConversionJob, size: SizeChoice): ConversionJob {
  const { recipe, output } = createJob(atSize(job, size), job.output.fileName);
  return { ...job, recipe, output };
}

/** Converts one file of a batch. A file that is under its allowance already is no error, and no result is over it. */
export async function convertWithin(
  job: ConversionJob,
  allowance: Allowance | undefined,
  files: FilesPort,
  convert: (job: ConversionJob) => Promise<ConversionJob>,
): Promise<ConversionJob> {
  if (!allowance) return convert(job);
  if (allowance.mayFitAsItIs) {
    const tried = await convert(jobAtSize(job, { kind: 'same' }));
    if (!tried.outputUri || (tried.outputSizeBytes ?? Infinity) <= allowance.bytes) return tried;
    await files.remove(tried.outputUri);
  }
  const fitTo = (bytes: number): Promise<ConversionJob> => convert(jobAtSize(job, targetWithin(bytes, job.source)));
  const fitted = await fitTo(allowance.bytes);
  const needed = fitted.failure?.fix?.size;
  return needed?.kind === 'target' && allowance.raiseTo?.(needed.bytes) ? fitTo(needed.bytes) : fitted;
}
