import { clamp } from '../../../utils/numbers';
import type { RunContext, RunOutcome } from '../../engine/context';
import { failure, targetTooSmall } from '../../model/failure';
import { notice } from '../../model/notices';
import type { EncodeStats, FilesPort } from '../../model/ports';
import { bytesAt, fillsTarget, SHORT_CLIP_MS, type BitrateBudget } from '../../plan/budget/budget';
import { recallBias, rememberBias } from './encoder-bias';
import { clampKbps, isLowest, missRatio, nextChoice, type Measurement, type RateChoice } from './next-bitrate';

export interface Attempt extends RateChoice {
  /** Where to write. */
  path: string;
  /** Output options, to go just before `path`. They make FFmpeg stop once the file is over the target. */
  limitArgs: string[];
  /** Give this to `context.encode`. It reports progress, and tells how far a stopped attempt got. */
  onStats(stats: EncodeStats): void;
  /** Give this to `context.encode` too. It aborts once the attempt is too far over its bitrate to fit. */
  giveUp: AbortSignal;
}

export interface BitrateEncoder {
  /** The encoder's name, under which the device remembers its bias. */
  id: string;
  extension: string;
  /** Writes the finished file, tags included, at `attempt.kbps` (a whole number). Must not verify it. */
  encode(attempt: Attempt): Promise<void>;
  /** Asked of each file that fits: has it every track, for the whole duration? May throw instead of saying no. */
  isWhole(path: string): Promise<boolean>;
}

export type FitContext = Pick<RunContext, 'dir' | 'notes' | 'report'> & { files: Pick<FilesPort, 'size' | 'remove'> };

interface Result extends Measurement {
  path: string;
}

const TYPICAL_FILL = 0.85;
/** Of the least fill that was hoped for. */
const WELL_UNDER = 0.85;

/** Each pass takes this share of what is left of the progress bar. */
const PASS_SHARE = 0.85;

/** A larger target gives the sound more too, and no two encodes come out quite the same. */
const NAMED_SIZE_MARGIN = 1.2;

/** An opening says little about the rest, and encoders spend extra on it. */
const OPENING = { share: 0.2, ms: 4000 };
/** The least share of its bitrate that an encoder is expected to spend while it makes up for a costly stretch. */
const THRIFTIEST = 0.7;
/** The size reported midway lacks the index and what is still buffered. */
const UNWRITTEN = 1.03;

function isHopeless({ timeMs, sizeBytes }: EncodeStats, { kbps }: RateChoice, budget: BitrateBudget): boolean {
  if (timeMs < Math.max(OPENING.ms, OPENING.share * budget.durationMs)) return false;
  const thrifty = THRIFTIEST * Math.min(budget.targetBytes, bytesAt(kbps, budget.durationMs) + budget.fixedBytes);
  return sizeBytes + thrifty * Math.max(0, 1 - timeMs / budget.durationMs) > budget.targetBytes;
}

/** Undefined when the encoder claimed success but wrote nothing usable. */
async function measure(
  choice: RateChoice,
  pass: number,
  budget: BitrateBudget,
  encoder: BitrateEncoder,
  { dir, files, report }: FitContext,
): Promise<Result | undefined> {
  const path = `${dir}/attempt-${pass}.${encoder.extension}`;
  const stage = pass === 0 ? 'converting' : 'refitting';
  const left = (1 - PASS_SHARE) ** pass;
  // The lowest choice runs to the end, so that a failure can name a size that was really reached.
  const isLimited = !isLowest(choice, budget);
  const giveUp = new AbortController();
  let done = 0;
  let projectedBytes = 0;

  report({ stage, fraction: 1 - left });
  await encoder.encode({
    ...choice,
    path,
    limitArgs: isLimited ? ['-fs', String(Math.floor(budget.targetBytes) + 1)] : [],
    giveUp: giveUp.signal,
    onStats(stats) {
      if (giveUp.signal.aborted) return;
      done = clamp(stats.timeMs / budget.durationMs, done, 1);
      report({ stage, fraction: 1 - left + left * PASS_SHARE * done });
      if (!isLimited || !isHopeless(stats, choice, budget)) return;
      projectedBytes = (UNWRITTEN * stats.sizeBytes) / done;
      giveUp.abort();
    },
  });
  if (giveUp.signal.aborted) {
    await files.remove(path);
    return { ...choice, path, sizeBytes: projectedBytes };
  }

  const sizeBytes = await files.size(path);
  if (sizeBytes && sizeBytes <= budget.targetBytes && (await encoder.isWhole(path))) {
    return { ...choice, path, sizeBytes };
  }
  await files.remove(path);
  if (!sizeBytes || sizeBytes <= budget.targetBytes) return undefined;
  return { ...choice, path, sizeBytes: isLimited && done > 0 ? sizeBytes / done : sizeBytes };
}

/**
 * Encodes, measures and corrects until a file fits `budget.targetBytes`, reporting progress as it goes.
 * Gives the largest attempt that fits, or throws a Failure naming the smallest size reached.
 */
export async function fitBitrate(
  budget: BitrateBudget,
  encoder: BitrateEncoder,
  context: FitContext,
): Promise<RunOutcome> {
  const bias = await recallBias(context.notes, encoder.id);
  const history: Result[] = [];
  let best: Result | undefined;
  let encodes = 0;
  let choice: RateChoice | undefined = { kbps: clampKbps(budget.kbps / bias, budget), pictureScale: 1 };

  while (choice) {
    const result: Result | undefined = await measure(choice, encodes++, budget, encoder, context);
    if (!result) {
      if (best) break;
      throw failure('wrongOutput');
    }
    history.push(result);
    if (result.sizeBytes <= budget.targetBytes) {
      const loser = best && best.sizeBytes >= result.sizeBytes ? result : best;
      if (loser !== result) best = result;
      if (loser) await context.files.remove(loser.path);
    }
    choice = nextChoice(history, best, budget);
  }

  if (!best) {
    const smallest = Math.min(...history.map(({ sizeBytes }) => sizeBytes));
    throw targetTooSmall(smallest * NAMED_SIZE_MARGIN, 'trim the file, or choose lower settings');
  }
  // Short clips, easy content and floors would teach the wrong lesson.
  const isTypical = budget.durationMs >= SHORT_CLIP_MS && best.sizeBytes >= TYPICAL_FILL * budget.targetBytes;
  if (isTypical && best.pictureScale === 1) await rememberBias(context.notes, encoder.id, missRatio(best, budget));
  const isSurprise =
    fillsTarget(budget.estimatedBytes, budget) && best.sizeBytes < WELL_UNDER * budget.minFill * budget.targetBytes;
  return { path: best.path, encodes, notices: isSurprise ? [notice('targetMoreThanNeeded')] : undefined };
}
