import type { RunResult } from './ports';

/** A failure whose message is written for the person using the app. */
export class ConversionError extends Error {
  name = 'ConversionError';
}

/** The file is of a type that the app doesn't read, as opposed to damaged or over a limit. */
export class UnsupportedError extends ConversionError {}

// Chromium closes a write's data pipe when the quota runs out, and now and then reports only that.
const DISK_FULL = /ENOSPC|EDQUOT|QuotaExceeded|no space left|out of space|enough space|write data to data pipe/i;

export const MESSAGES = {
  unreadable: "This file can't be read. It may be damaged, or it isn't a photo, video or audio file.",
  damaged: "This file couldn't be converted. It may be damaged or use a format that this app can't read.",
  encoderRefused: "This device's encoder doesn't take these settings. Try another resolution, codec or format.",
  noStorage: 'Not enough storage',
  noMemory: 'This file is too large for the memory available. Try a lower resolution.',
  missingSource: 'The original file is no longer available. Please pick it again.',
  unexpected: 'Something went wrong. Please try again.',
} as const;

export function messageFor(error: unknown): string {
  if (error instanceof ConversionError) return error.message;
  return DISK_FULL.test(String(error)) ? MESSAGES.noStorage : MESSAGES.unexpected;
}

/** FFmpeg 5 exits 0 when the disk fills while it writes the trailer. */
export const hasFailed = ({ exitCode, log }: RunResult): boolean => exitCode !== 0 || log.includes('No space left');

/** Turns the log of a failed FFmpeg run into a sentence; the log stays on the error as its cause. */
export function errorFromLog(log: string): ConversionError {
  const cause = { cause: log };
  if (DISK_FULL.test(log)) return new ConversionError(MESSAGES.noStorage, cause);
  if (/Cannot allocate memory|out of memory|\bOOM\b/i.test(log)) return new ConversionError(MESSAGES.noMemory, cause);
  if (log.includes('Error while opening encoder')) return new ConversionError(MESSAGES.encoderRefused, cause);
  return new ConversionError(MESSAGES.damaged, cause);
}
