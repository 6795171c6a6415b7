import type { Converter } from '../converter';
import type { Capabilities } from '../model/capabilities';
import type { ConversionJob } from '../model/job';
import { targetWithin, type Allowance } from './allowance';
import { atSize, type BatchLimit } from './batch-recipe';
import { mapSideBySide } from './lanes';
import { needsOf } from './shares';
import { sketch } from './sketch';
import { createTotal } from './total';

/** Converts one job, through `convertWithin`, and never rejects. */
type Turn = (job: ConversionJob, allowance?: Allowance) => Promise<ConversionJob>;

/** A search for a target can hold more than a plain conversion, and under a limit either may run. */
function memoryFor(job: ConversionJob, isLimited: boolean, capabilities: Capabilities): number {
  const sizes = isLimited ? [job.recipe.size, targetWithin(Infinity, job.source)] : [job.recipe.size];
  const plans = sizes.flatMap((size) => sketch(atSize(job, size), capabilities).plan ?? []);
  return plans.length > 0 ? Math.max(...plans.map((plan) => plan.memoryBytes ?? Infinity)) : Infinity;
}

/** Gives each job its turn, side by side where memory allows, with its part of the limit. Results keep their order. */
export async function runBatch(
  converter: Pick<Converter, 'capabilities'>,
  jobs: ConversionJob[],
  limit: BatchLimit | undefined,
  turn: Turn,
): Promise<ConversionJob[]> {
  if (jobs.length === 0) return [];
  const formats = [...new Set(jobs.map(({ recipe }) => recipe.format))];
  const found = await Promise.all(formats.map((format) => converter.capabilities(format)));
  const capabilitiesFor = ({ recipe }: ConversionJob): Capabilities => found[formats.indexOf(recipe.format)];

  const total =
    limit?.kind === 'total' &&
    createTotal(
      limit.bytes,
      jobs.map((job) => [job.id, needsOf(job, capabilitiesFor(job))]),
    );
  const takeTurn = (job: ConversionJob): Promise<ConversionJob> =>
    total
      ? total(job, (allowance) => turn(job, allowance))
      : turn(job, limit && { bytes: limit.bytes, mayFitAsItIs: job.source.sizeBytes <= limit.bytes });

  // Files that run alone go last. They hold up no others there, and get what the others leave of a total.
  const entries = jobs.map((job, index) => ({
    job,
    index,
    memory: memoryFor(job, Boolean(limit), capabilitiesFor(job)),
  }));
  const inTurn = [true, false].flatMap((shares) => entries.filter(({ memory }) => Number.isFinite(memory) === shares));
  const ended = [...jobs];
  await mapSideBySide(
    inTurn,
    found[0].limits,
    async ({ job, index }) => (ended[index] = await takeTurn(job)),
    ({ memory }) => memory,
  );
  return ended;
}
