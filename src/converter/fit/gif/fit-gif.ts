import { clamp } from '../../../utils/numbers';
import { GIF_AIM, type GifPlan } from '../../plan/gif/gif-plan';
import { GIF_BYTES_EXPONENT, minGifShare } from '../../plan/gif/gif-shape';

export interface GifAttempt {
  share: number;
  bytes: number;
  path: string;
}

const USUAL_ENCODES = 3;
const MIN_FILL = 0.8;
/** With nothing that fits yet, the last usual encode plays safe, and any after it safer still. */
const CAREFUL_AIMS = [0.85, 0.7, 0.4];

/** Follows the line, in logarithms, through the two attempts nearest to the wanted size. */
function shareFor(wantedBytes: number, attempts: GifAttempt[]): number {
  const distance = ({ bytes }: GifAttempt): number => Math.abs(Math.log(bytes / wantedBytes));
  const [near, other] = [...attempts].sort((a, b) => distance(a) - distance(b));
  const slope = other
    ? clamp(Math.log(other.bytes / near.bytes) / Math.log(other.share / near.share), 0.45, 1.3)
    : GIF_BYTES_EXPONENT;
  return near.share * (wantedBytes / near.bytes) ** (1 / slope);
}

function nextShare(attempts: GifAttempt[], limitBytes: number, minShare: number): number | undefined {
  const fitting = attempts.filter(({ bytes }) => bytes <= limitBytes);
  if (fitting.some(({ bytes, share }) => bytes >= MIN_FILL * limitBytes || share === 1)) return undefined;
  if (fitting.length > 0 && attempts.length >= USUAL_ENCODES) return undefined;

  const lateness = attempts.length - (USUAL_ENCODES - 1);
  const aim = fitting.length > 0 || lateness < 0 ? GIF_AIM : (CAREFUL_AIMS[lateness] ?? 0);
  const tooLarge = attempts.filter((attempt) => !fitting.includes(attempt)).map(({ share }) => 0.97 * share);
  const share = Math.max(minShare, Math.min(aim && shareFor(aim * limitBytes, attempts), 1, ...tooLarge));
  return attempts.some((attempt) => attempt.share === share) ? undefined : share;
}

/** Gives the largest attempt that fits, or else the smallest one. */
export async function fitGif(
  { share: firstShare, range, limitBytes = Infinity }: Pick<GifPlan, 'share' | 'range' | 'limitBytes'>,
  encode: (share: number, pass: number) => Promise<GifAttempt>,
): Promise<GifAttempt & { encodes: number }> {
  const attempts: GifAttempt[] = [];
  for (
    let share: number | undefined = firstShare;
    share !== undefined;
    share = nextShare(attempts, limitBytes, minGifShare(range))
  ) {
    attempts.push(await encode(share, attempts.length));
  }
  const largestFirst = [...attempts].sort((a, b) => b.bytes - a.bytes);
  const best = largestFirst.find(({ bytes }) => bytes <= limitBytes) ?? largestFirst[attempts.length - 1];
  return { ...best, encodes: attempts.length };
}
