import type { DeviceNotes } from '../../model/ports';

const KEPT_JOBS = 5;
/** A larger miss says more about the content, or about a bitrate floor, than about the encoder. */
const isPlausible = (ratio: number): boolean => ratio >= 0.55 && ratio <= 1.7;
/** A shortfall that still fills 90% of the target isn't worth the risk of going over. */
const IGNORED_SHORTFALL = 0.93;

/** An encoder that misses does so by a little more on some clips. */
const SPREAD = 1.025;

const keyFor = (encoderId: string): string => `bitrate-bias:${encoderId}`;

async function recentRatios(notes: DeviceNotes, encoderId: string): Promise<number[]> {
  const stored = await notes.get(keyFor(encoderId));
  return (stored ?? '').split(',').map(Number).filter(isPlausible);
}

/** Bytes written ÷ bytes asked for. It leans high, since going over always costs another encode. */
export async function recallBias(notes: DeviceNotes, encoderId: string): Promise<number> {
  const ratios = (await recentRatios(notes, encoderId)).sort((a, b) => a - b);
  const upperQuartile = ratios[Math.ceil((ratios.length - 1) * 0.75)] ?? 1;
  return upperQuartile >= IGNORED_SHORTFALL && upperQuartile <= 1 ? 1 : upperQuartile * SPREAD;
}

export async function rememberBias(notes: DeviceNotes, encoderId: string, ratio: number): Promise<void> {
  if (!isPlausible(ratio)) return;
  const ratios = [...(await recentRatios(notes, encoderId)), ratio].slice(-KEPT_JOBS);
  await notes.set(keyFor(encoderId), ratios.map((value) => value.toFixed(3)).join(','));
}
