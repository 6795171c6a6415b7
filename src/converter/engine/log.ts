import { DISK_FULL, failure, Failure } from '../model/failure';
import type { RunResult } from '../model/ports';

/** The first match names the failure. */
const SIGNS = [
  ['noStorage', DISK_FULL],
  ['outOfMemory', /Cannot allocate memory|out of memory|\bOOM\b/i],
  ['encoderRefused', /Error while opening encoder/],
  ['damaged', /Invalid data found|corrupt (decoded frame|input packet)|Error while decoding|Decode error rate/i],
] as const;

/** FFmpeg 5 exits 0 when the disk fills while it writes the trailer. */
export const hasFailed = ({ exitCode, log }: RunResult): boolean => exitCode !== 0 || log.includes('No space left');

export function failureInLog(log: string): Failure {
  const [code = 'engineFailed'] = SIGNS.find(([, sign]) => sign.test(log)) ?? [];
  return failure(code, { cause: log });
}
