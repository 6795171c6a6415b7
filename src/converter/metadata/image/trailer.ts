import { movieStart, samsungTrailerStart } from '../../containers/trailer';
import { keepsUnknown, type Sieve } from './sieve';

/**
 * What stays of the bytes after a picture. A JPEG among them is a preview, unless an index names it:
 * Samsung's own, or with `isListed`, Google's in the XMP.
 */
export function siftTrailer(trailer: Uint8Array, sieve: Sieve, isListed = false): Uint8Array | undefined {
  if (trailer.length === 0) return undefined;
  if (movieStart(trailer) !== undefined) return sieve.keeps(['motionClip'], trailer) ? sieve.blank(trailer) : undefined;
  const isIndexed = isListed || samsungTrailerStart(trailer) !== undefined;
  return (isIndexed ? sieve.keeps([], trailer) : keepsUnknown(sieve, trailer)) ? trailer : undefined;
}
