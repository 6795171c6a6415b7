import { latin1, startsWith, textAt } from '../../containers/bytes';
import type { FilesPort } from '../../model/ports';
import { ID3_STAND_INS } from '../schemes';

const HEADER_BYTES = 10;
const FRAMES: Partial<Record<string, string>> = { [ID3_STAND_INS.comment]: 'COMM', [ID3_STAND_INS.lyrics]: 'USLT' };

/** ID3 v2.4 keeps seven bits in each byte of a length. */
const lengthAt = (bytes: Uint8Array, offset: number): number =>
  bytes.subarray(offset, offset + 4).reduce((length, byte) => length * 128 + byte, 0);

/**
 * FFmpeg writes a comment or lyrics only as a custom frame, which players don't show. A custom frame with a
 * three-letter name is laid out like the standard one with a language, so it is relabelled in place.
 */
export async function finishTags(path: string, files: FilesPort): Promise<void> {
  const header = await files.read(path, 0, HEADER_BYTES);
  if (!startsWith(header, 'ID3')) return;
  const tag = await files.read(path, 0, HEADER_BYTES + lengthAt(header, 6));
  let changedBytes = 0;
  for (let at = HEADER_BYTES; at + HEADER_BYTES < tag.length; at += HEADER_BYTES + lengthAt(tag, at + 4)) {
    // One byte for the encoding comes before the name.
    const nameAt = at + HEADER_BYTES + 1;
    const frame = textAt(tag, at) === 'TXXX' && tag[nameAt + 3] === 0 && FRAMES[textAt(tag, nameAt, 3)];
    if (!frame) continue;
    tag.set(latin1(frame), at);
    tag.set(latin1('eng'), nameAt);
    changedBytes = nameAt + 3;
  }
  if (changedBytes > 0) await files.overwriteStart(path, tag.subarray(0, changedBytes));
}
