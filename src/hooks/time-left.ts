export interface ProgressMark {
  atMs: number;
  fraction: number;
}

/** The pace is that of the recent past, since footage changes and a warm phone slows down. */
const RECENT_MS = 30_000;
const SHORTEST_WATCH_MS = 1000;

/** Undefined until the pace can be told. */
export function msLeft(marks: ProgressMark[]): number | undefined {
  const last = marks.at(-1);
  if (!last) return undefined;
  const first = marks.findLast(({ atMs }) => atMs <= last.atMs - RECENT_MS) ?? marks[0];
  const [elapsedMs, done] = [last.atMs - first.atMs, last.fraction - first.fraction];
  return elapsedMs >= SHORTEST_WATCH_MS && done > 0 ? ((1 - last.fraction) * elapsedMs) / done : undefined;
}

/** In steps that are no finer than the guess is good. */
export function timeLeftLabel(ms: number): string {
  const seconds = Math.ceil(ms / 5000) * 5;
  if (seconds <= 5) return 'A few seconds left';
  if (seconds < 60) return `About ${seconds} seconds left`;
  const minutes = Math.round(seconds / 60);
  if (minutes === 1) return 'About a minute left';
  return minutes < 100 ? `About ${minutes} minutes left` : `About ${Math.round(minutes / 60)} hours left`;
}
