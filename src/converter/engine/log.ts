import { DISK_FULL, failure, Failure } from '../model/failure';
import type { RunResult } from '../model/ports';

/** The first match names the failure. A bad frame doesn't stop FFmpeg, so every other cause is looked for first. */
const SIGNS = [
  ['noStorage', DISK_FULL],
  // VideoToolbox's "invalid session", "malfunction" and "not available now", which it also gives when asked to open.
  ['sessionLost', /_videotoolbox @.*: -129(03|12|15)\b/],
  ['outOfMemory', /Cannot allocate memory|out of memory|\bOOM\b/i],
  ['encoderRefused', /Error while opening encoder/],
  // Once it is open, hardware logs an error only when it has stopped working.
  ['sessionLost', /_(videotoolbox|mediacodec) @|Failed to decode frame \((invalid session|decoder malfunction)/],
  // Encoders, muxers and filters speak of "invalid data" too.
  [
    'engineFailed',
    /encoding failed|Error submitting \w+ frame|Could not write header|av_interleaved_write_frame|to the muxer/i,
  ],
  ['damaged', /^(?!.*filter).*Invalid data found|corrupt (decoded frame|input packet)/im],
  // The file uses a feature that this build lacks.
  ['engineFailed', /not (yet )?implemented|not supported|unsupported/i],
  ['damaged', /Error while decoding|Decoding error|Error submitting packet to decoder|Decode error rate/i],
  // Under `-xerror`, older versions stop with nothing but the decoder's own complaint.
  ['damaged', /^\[(mjpeg|png|webp|vp8|tiff|bmp|hevc|libdav1d) @/m],
] as const;

/** FFmpeg 5 exits 0 when the disk fills while it writes the trailer. */
export const hasFailed = ({ exitCode, log }: RunResult): boolean => exitCode !== 0 || log.includes('No space left');

export function failureInLog(log: string): Failure {
  const [code = 'engineFailed'] = SIGNS.find(([, sign]) => sign.test(log)) ?? [];
  return failure(code, { cause: log });
}
