import { sum } from '../../../utils/numbers';
import { formatBytes, parseBytes } from '../../../utils/units';
import type { Metadata } from '../../model/types';
import { DROP_ALL, isOtherField, type Sieve } from './sieve';

/** These rows show the size of what they stand for. */
const SIZED_ROWS = ['motionClip', 'makerNotes', 'extraPictures'];

interface Inventory extends Sieve {
  /** The rows for all that passed through and that no row of `listed` shows. */
  rowsBeside(listed: Metadata): Partial<Metadata>;
}

/** A sieve that keeps everything and takes note of it, so that a copy can hold nothing that has no row. */
export function takeInventory(): Inventory {
  const seen: { rows: readonly string[]; content: Uint8Array }[] = [];
  return {
    ...DROP_ALL,
    isCopy: true,
    keeps(rows, content = new Uint8Array()) {
      seen.push({ rows, content });
      return true;
    },
    rowsBeside(listed) {
      const sized = Object.fromEntries(
        SIZED_ROWS.flatMap((key) => {
          const total = sum(seen.map(({ rows, content }) => (rows.includes(key) ? content.length : 0)));
          return total > 0 ? [[key, formatBytes(total)]] : [];
        }),
      );
      const own = { ...listed, ...sized };
      const count = seen.filter(({ rows, content }) => isOtherField(rows, content, own)).length;
      return { ...sized, otherFields: count > 0 ? `${count} ${count === 1 ? 'field' : 'fields'}` : undefined };
    },
  };
}

/** About how many bytes the rows stand for, beyond their own text. */
export const attachedBytes = (metadata: Metadata): number =>
  sum(SIZED_ROWS.map((key) => parseBytes(metadata[key] ?? '') ?? 0));
