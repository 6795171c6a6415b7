/** "01:02:03.456", as subtitles and chapters state a time. */
export function clockTime(ms: number): string {
  const whole = Math.round(ms);
  return String(Math.floor(whole / 3_600_000)).padStart(2, '0') + new Date(whole).toISOString().slice(13, -1);
}
