import { FAILURE_WORDS, MISHAPS, UNSUPPORTED } from './failure-words';
import type { Recipe } from './recipe';
import { sentenceOf, type FactsFor } from './wording';

export type FailureCode = keyof typeof FAILURE_WORDS;

/** The part of a request that has to change. */
export type RequestField = keyof Recipe | 'source' | 'edit' | 'fileName';

interface Circumstances {
  /** FFmpeg's log, or the error that was caught. */
  cause?: unknown;
  field?: RequestField;
  /** A change of the recipe that would work. */
  fix?: Partial<Recipe>;
}

/** Its message is written for the person using the app. Make one with `failure`. */
export class Failure extends Error {
  name = 'Failure';
  readonly code: FailureCode;
  readonly detail?: string;
  readonly field?: RequestField;
  readonly fix?: Partial<Recipe>;

  constructor(code: FailureCode, message: string, { cause, field, fix }: Circumstances = {}) {
    super(message, { cause });
    this.code = code;
    this.detail = cause instanceof Failure ? (cause.detail ?? cause.code) : cause?.toString();
    this.field = field;
    this.fix = fix;
  }
}

export const failure = <Code extends FailureCode>(
  code: Code,
  ...[facts]: FactsFor<(typeof FAILURE_WORDS)[Code], Circumstances>
): Failure => new Failure(code, sentenceOf(FAILURE_WORDS[code], facts), facts);

// Chromium closes a write's data pipe when the quota runs out, and now and then reports only that.
export const DISK_FULL = /ENOSPC|EDQUOT|QuotaExceeded|no space left|out of space|enough space|write data to data pipe/i;

export function asFailure(cause: unknown): Failure {
  if (cause instanceof Failure) return cause;
  return failure(DISK_FULL.test(String(cause)) ? 'noStorage' : 'unexpected', { cause });
}

export const messageFor = (error: unknown): string => asFailure(error).message;

export const isUnsupported = (error: unknown): boolean => error instanceof Failure && error.code in UNSUPPORTED;

export const retryMayHelp = (code: FailureCode): boolean => code in MISHAPS;

/** Rounded up to two significant digits, so that the size that is shown is a target that works. */
export function roundedTarget(bytes: number): number {
  const step = Math.max(1000, 10 ** (String(Math.ceil(bytes)).length - 2));
  return Math.ceil(bytes / step) * step;
}

export function targetTooSmall(reachedBytes: number, orElse: string): Failure {
  const bytes = roundedTarget(reachedBytes);
  const fix = { size: { kind: 'target', bytes } } as const;
  return failure('targetTooSmall', { smallestBytes: bytes, orElse, field: 'size', fix });
}
