import { latin1, textAt } from '../../containers/bytes';
import { id3Frames, readId3v2 } from '../../containers/id3';
import type { FilesPort } from '../../model/ports';
import { ID3_STAND_INS } from '../schemes';

const FRAMES: Partial<Record<string, string>> = { [ID3_STAND_INS.comment]: 'COMM', [ID3_STAND_INS.lyrics]: 'USLT' };

/**
 * FFmpeg writes a comment or lyrics only as a custom frame, which players don't show. A custom frame with a
 * three-letter name is laid out like the standard one with a language, so it is relabelled in place.
 */
export async function finishTags(path: string, files: FilesPort): Promise<void> {
  const tag = await readId3v2(path, files);
  if (!tag) return;
  let changedBytes = 0;
  for (const { id, body } of id3Frames(tag)) {
    // One byte for the encoding comes before the name.
    const frame = textAt(id, 0) === 'TXXX' && body[4] === 0 && FRAMES[textAt(body, 1, 3)];
    if (!frame) continue;
    id.set(latin1(frame));
    body.set(latin1('eng'), 1);
    changedBytes = body.byteOffset - tag.byteOffset + 4;
  }
  if (changedBytes > 0) await files.overwriteStart(path, tag.subarray(0, changedBytes));
}
