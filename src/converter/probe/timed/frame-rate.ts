import { clamp } from '../../../utils/numbers';
import type { Steps } from '../../containers/mp4/track-times';
import { numberOf, type ProbedStream } from '../../engine/ffprobe';
import type { VideoTrack } from '../../model/track-facts';
import { countOf, stepAtShare, totalMs } from './steps';

const USUAL_RATES = [24, 25, 30, 48, 50, 60, 90, 100, 120, 144, 240];
const VARIABLE_RATES = { min: 10, max: 240 };
const MAX_GIF_RATE = 50;
/** Frames that a recorder delivers in one burst are no motion. */
const MOTION_MS = 250;
/** Jitter alone makes some stretch seem this much faster than the rest. */
const JITTER = 1.25;

function fastestStretch(steps: Steps[]): number {
  let [fastest, frames, lengthMs] = [0, 0, 0];
  for (const { count, ms } of steps) {
    frames += count;
    lengthMs += count * ms;
    if (lengthMs < MOTION_MS) continue;
    fastest = Math.max(fastest, (1000 * frames) / lengthMs);
    [frames, lengthMs] = [0, 0];
  }
  return fastest;
}

/** The average of a screen recording is mostly pauses, so this goes by its shorter steps, wherever they are. */
function rateInMotion(steps: Steps[]): number {
  const usual = 1000 / (stepAtShare(steps, 0.25) ?? Infinity);
  const fastest = fastestStretch(steps);
  const rate = fastest > 0 && (fastest > usual * JITTER || usual > fastest * 2) ? fastest : usual;
  // Times in whole milliseconds make 60 look like 58.8 or 62.5.
  const [nearest] = [...USUAL_RATES].sort((a, b) => Math.abs(a - rate) - Math.abs(b - rate));
  return clamp(
    Math.abs(nearest / rate - 1) < 0.05 ? nearest : Math.round(rate),
    VARIABLE_RATES.min,
    VARIABLE_RATES.max,
  );
}

/** A GIF's delays are exact, and its shortest frame is to be kept too. */
const gifRate = (steps: Steps[]): number =>
  clamp(Number((1000 / (stepAtShare(steps, 0) ?? Infinity)).toFixed(3)), VARIABLE_RATES.min, MAX_GIF_RATE);

export function describeFrameRate(
  stream: ProbedStream,
  steps: Steps[],
  interlaced: boolean,
): Pick<VideoTrack, 'frameRate' | 'variableRate'> {
  if (stream.codec_name === 'gif') return { frameRate: gifRate(steps), variableRate: true };
  const [base, stated] = [stream.r_frame_rate, stream.avg_frame_rate].map(numberOf);
  const measured = (1000 * countOf(steps)) / totalMs(steps);
  const fits = (rate: number): boolean => rate < VARIABLE_RATES.max + 1 && Math.abs(measured / rate - 1) < 0.02;
  // Interlaced video may count its fields, in its base rate and in its packets.
  const isStated = interlaced || steps.length === 0;
  const steady = isStated ? Math.min(base || stated, stated || base) : fits(base) && base;
  return steady ? { frameRate: steady, variableRate: false } : { frameRate: rateInMotion(steps), variableRate: true };
}
