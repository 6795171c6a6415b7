import { parseDecimal, toLatinDigits } from '@/utils/units';

/** "1:05.30". */
export function formatClock(ms: number, decimals: number): string {
  const seconds = Number((ms / 1000).toFixed(decimals));
  return `${Math.floor(seconds / 60)}:${(seconds % 60).toFixed(decimals).replace(/^\d\b/, '0$&')}`;
}

/** "1:05.3", or "1:05.367" where a frame needs it. */
export const formatTime = (ms: number): string => formatClock(ms, 3).replace(/0{1,2}$/, '');

/** Reads "65.3", "1:05.3" and "1:01:05". */
export function parseTime(text: string): number | undefined {
  const parts = toLatinDigits(text)
    .split(':')
    .map((part) => parseDecimal(part) ?? NaN);
  const seconds = parts.reduce((total, part) => total * 60 + part);
  return parts.length > 3 || Number.isNaN(seconds) ? undefined : Math.round(seconds * 1000);
}
