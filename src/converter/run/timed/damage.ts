import type { RunContext, RunOutcome } from '../../engine/context';
import { copyLooksDamaged } from '../../ffmpeg/timed/copy-check';
import { measureLostMs } from '../../ffmpeg/timed/loss';
import { asFailure, failure, type FailureCode } from '../../model/failure';
import { notice } from '../../model/notices';
import type { TrackUse } from '../../plan/timed/track-plans';

const MAX_LOST_SHARE = 0.02;
/** The failures that a damaged source can be behind. */
const SUSPICIOUS: FailureCode[] = ['damaged', 'wrongOutput', 'engineFailed'];

/**
 * Fails a job that loses over 2% of its length to unreadable data, and reports a smaller loss.
 * The loss is measured only where FFmpeg complained on the way, or a quick check of a copy found something.
 */
export async function guardAgainstDamage(
  plan: TrackUse,
  context: RunContext,
  write: (context: RunContext) => Promise<RunOutcome>,
): Promise<RunOutcome> {
  const { source } = plan.request;
  const unreadableMs = source.tracks?.unreadableMs ?? 0;
  if (unreadableMs > MAX_LOST_SHARE * (source.durationMs ?? 0)) throw failure('damaged');

  let complaints = '';
  const encode: RunContext['encode'] = async (...args) => {
    const log = await context.encode(...args);
    complaints += log.trim();
    return log;
  };
  async function bearableLossMs(cause: unknown): Promise<number> {
    const lostMs = await measureLostMs(plan, context);
    if (lostMs > MAX_LOST_SHARE * plan.timeline.durationMs) throw failure('damaged', { cause });
    return lostMs;
  }

  const [written, check] = await Promise.allSettled([write({ ...context, encode }), copyLooksDamaged(plan, context)]);
  if (written.status === 'rejected') {
    const cause = asFailure(written.reason);
    if (SUSPICIOUS.includes(cause.code)) await bearableLossMs(cause);
    throw cause.code === 'damaged' ? failure('engineFailed', { cause }) : cause;
  }
  if (check.status === 'rejected') throw check.reason;
  const lostMs = unreadableMs + (complaints || check.value ? await bearableLossMs(complaints) : 0);
  const { notices = [] } = written.value;
  return { ...written.value, notices: lostMs > 0 ? [...notices, notice('partUnreadable', { lostMs })] : notices };
}
