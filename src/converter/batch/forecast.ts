import { sum } from '../../utils/numbers';
import type { Capabilities } from '../model/capabilities';
import { failure, targetTooSmall, type Failure, type FailureCode } from '../model/failure';
import { formatOf } from '../model/formats';
import type { ConversionRequest } from '../model/request';
import type { SourceMedia } from '../model/source';
import type { Prepared } from '../plan/prepare';
import { targetWithin } from './allowance';
import { atSize, batchRequestFor, type BatchLimit, type BatchRecipe } from './batch-recipe';
import { needsOf, shareOf } from './shares';
import { sketch } from './sketch';

/** What a batch's settings show before it starts. */
export interface BatchForecast {
  /** In the order of the sources. A file that is refused stops no other. */
  files: Prepared[];
  estimatedBytes: number;
  /** Why the batch can't start. */
  problem?: Pick<Failure, 'code' | 'message' | 'field' | 'fix'>;
}

/** These come of the recipe, whatever the file. */
const RECIPE_FAULTS: FailureCode[] = ['presetUnsupported', 'formatUnavailable', 'invalidValue'];

interface Division {
  /** For each file. Unset where there is no limit. */
  allowances?: number[];
  problem?: Failure;
}

function divide(requests: ConversionRequest[], { kind, bytes }: BatchLimit, capabilities: Capabilities): Division {
  const unfit = requests.map(({ recipe }) => formatOf(recipe.format)).find((format) => !format.supportsTargetSize);
  if (unfit) return { problem: failure('targetUnsupported', { format: unfit.label }) };
  if (kind === 'target') return { allowances: requests.map(() => bytes) };

  const needs = requests.map((request) => needsOf(request, capabilities));
  const all = needs.filter((each) => each !== undefined);
  const least = sum(all.map((each) => each.least));
  if (bytes < least) return { problem: targetTooSmall(least, 'take a file out') };
  return { allowances: needs.map((own) => (own ? shareOf(own, all, bytes) : Infinity)) };
}

/** Pure. It samples no content, so its sizes are rougher than those of a single file. */
export function forecastBatch(sources: SourceMedia[], batch: BatchRecipe, capabilities: Capabilities): BatchForecast {
  const requests = sources.map((source) => batchRequestFor(source, batch));
  const { limit } = batch;
  const { allowances, problem }: Division = limit ? divide(requests, limit, capabilities) : {};

  const files = requests.map((request, index) => {
    const [asItIs, allowed] = [sketch(request, capabilities), allowances?.[index] ?? Infinity];
    const expected = limit?.kind === 'total' ? asItIs.plan?.summary.estimatedBytes : undefined;
    const fits = Math.min(request.source.sizeBytes, expected ?? Infinity) <= allowed;
    return fits ? asItIs : sketch(atSize(request, targetWithin(allowed, request.source)), capabilities);
  });
  const refusals = files.flatMap(({ refusal }) => refusal ?? []);
  const stopsAll = refusals.find(({ code }) => refusals.length === files.length || RECIPE_FAULTS.includes(code));
  return {
    files,
    estimatedBytes: sum(files.map((file) => file.plan?.summary.estimatedBytes ?? 0)),
    problem: problem ?? stopsAll,
  };
}
