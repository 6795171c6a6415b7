import type { RunContext } from '../engine/context';
import { stopIfCancelled } from '../engine/workspace';
import type { VideoTrack } from '../model/track-facts';

/** Of the progress bar. */
const PREDECODE_SHARE = 0.3;

/**
 * Where this build can't decode `track`, writes a stand-in for it. `rest` is the context for what follows, with the
 * remainder of the progress bar.
 */
export async function predecodeIfNeeded(
  track: VideoTrack | undefined,
  context: RunContext,
): Promise<{ predecoded?: string; rest: RunContext }> {
  const { input, ffmpeg, dir, report, signal } = context;
  if (!track || !ffmpeg.predecode?.codecs.includes(track.codec)) return { rest: context };
  const predecoded = `${dir}/predecoded.mp4`;
  await ffmpeg.predecode.run(
    input,
    predecoded,
    (done) => report({ stage: 'preparing', fraction: done * PREDECODE_SHARE }),
    signal,
  );
  stopIfCancelled(signal);
  const reportRest: RunContext['report'] = ({ stage, fraction }) =>
    report({ stage, fraction: PREDECODE_SHARE + (1 - PREDECODE_SHARE) * fraction });
  return { predecoded, rest: { ...context, report: reportRest } };
}
