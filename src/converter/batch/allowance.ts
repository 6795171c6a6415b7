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
  raiseTo?: (bytes: number) => boolean;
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
  const { bytes, mayFitAsItIs, raiseTo } = allowance;
  const fitTo = (limit: number): Promise<ConversionJob> => convert(jobAtSize(job, targetWithin(limit, job.source)));

  /** Undefined, and leaves no file, where the output is too large. */
  async function tryAt(
    size: SizeChoice,
    isAllowed: (outputBytes: number) => unknown,
  ): Promise<ConversionJob | undefined> {
    const tried = await convert(jobAtSize(job, size));
    if (!tried.outputUri || isAllowed(tried.outputSizeBytes ?? Infinity)) return tried;
    await files.remove(tried.outputUri);
    return undefined;
  }

  const asItIs = mayFitAsItIs && (await tryAt({ kind: 'same' }, (output) => output <= bytes));
  if (asItIs) return asItIs;
  const fitted = await fitTo(bytes);
  const needed = fitted.failure?.fix?.size;
  if (needed?.kind !== 'target') return fitted;
  if (needed.bytes < job.source.sizeBytes) return raiseTo?.(needed.bytes) ? fitTo(needed.bytes) : fitted;
  // The file is too compact for any target in this format, but may fit all the same.
  return (
    (await tryAt({ kind: 'preset', preset: 'smallest' }, (output) => output <= bytes || raiseTo?.(output))) ?? fitted
  );
}
