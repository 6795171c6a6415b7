import { concat, lengthOf, startsWith, textAt } from '../../../containers/bytes';
import { jpegOf, MAX_PICTURES, SOS, splitJpeg, type Segment } from '../../../containers/jpeg';
import { isMpfThumbnail, MPF_PRIMARY, mpfSegment, readMpf } from '../../../containers/jpeg-mpf';
import type { SiftedFile } from '../blocks';
import { innerSieve, type Sieve } from '../sieve';
import { siftTrailer } from '../trailer';
import { isIsoGainMap, siftJpegPicture } from './picture';
import { bodiesOf } from './segments';

/** A stretch of what follows the main picture: another picture, or a trailer such as a motion clip. */
interface Follower {
  bytes: Uint8Array;
  picture?: { kind: number; segments: Segment[]; isGainMap: boolean; storedLength: number };
}

const xmpMatches = (segments: Segment[], pattern: RegExp): boolean =>
  [...bodiesOf('xmp', segments), ...bodiesOf('extendedXmp', segments)].some((body) =>
    pattern.test(textAt(body, 0, body.length)),
  );

const isGainMap = (segments: Segment[]): boolean =>
  segments.some(isIsoGainMap) || xmpMatches(segments, /hdr-?gain-?map/i);

/** A gain map that directly follows the main picture counts even unlisted, as editors leave the list stale. */
function followersOf(bytes: Uint8Array, mainEnd: number, listed: { kind: number; start: number }[]): Follower[] {
  const followers: Follower[] = [];
  let at = mainEnd;
  for (const start of [mainEnd, ...listed.map((entry) => entry.start)].slice(0, MAX_PICTURES).sort((a, b) => a - b)) {
    if (start < at || !startsWith(bytes.subarray(start), '\xff\xd8\xff')) continue;
    const { segments, end } = splitJpeg(bytes.subarray(start));
    const kind = listed.find((entry) => entry.start === start)?.kind;
    const picture = { kind: kind ?? 0, segments, isGainMap: isGainMap(segments), storedLength: end };
    if ((kind === undefined && !picture.isGainMap) || !segments.some(({ marker }) => marker === SOS)) continue;
    followers.push({ bytes: bytes.subarray(at, start) }, { bytes: bytes.subarray(start, start + end), picture });
    at = start + end;
  }
  return [...followers, { bytes: bytes.subarray(at) }];
}

function siftFollower({ bytes, picture }: Follower, sieve: Sieve, isListed: boolean): Uint8Array | undefined {
  if (!picture) return siftTrailer(bytes, sieve, isListed);
  const isKept = picture.isGainMap || (!isMpfThumbnail(picture.kind) && sieve.keeps(['extraPictures'], bytes));
  if (!isKept) return undefined;
  const { blocks, write } = siftJpegPicture(picture.segments, innerSieve(sieve), { hasLayer: true });
  const { head, coded } = write(blocks, {});
  return concat(jpegOf([...head, ...coded]));
}

export function siftJpeg(bytes: Uint8Array, sieve: Sieve): SiftedFile {
  const { segments, end } = splitJpeg(bytes);
  const [primary = { kind: MPF_PRIMARY }, ...listed] = readMpf(bytes, segments);
  const isListed = end < bytes.length && xmpMatches(segments, /ns\.google\.com\/photos\/(dd\/)?1\.0\/container/);
  const followers = followersOf(bytes, end, listed).flatMap((follower) => {
    const kept = siftFollower(follower, sieve, isListed);
    return kept ? { ...follower, bytes: kept } : [];
  });
  const gainMap = followers.find(({ picture }) => picture?.isGainMap);
  const main = siftJpegPicture(segments, sieve, {
    hasLayer: Boolean(gainMap),
    keepsTrailer: followers.some(({ picture }) => !picture),
    lengthOf: (semantic, length) =>
      (semantic === 'GainMap' ? gainMap : followers.find(({ picture }) => picture?.storedLength === length))?.bytes
        .length,
  });

  const write: SiftedFile['write'] = (blocks, added) => {
    const { head, coded } = main.write(blocks, added);
    const pictures = [{ kind: primary.kind, start: 0, length: lengthOf(jpegOf([...head, ...coded])) }];
    let start = pictures[0].length;
    for (const {
      picture,
      bytes: { length },
    } of followers) {
      if (picture) pictures.push({ kind: picture.kind, start, length });
      start += length;
    }
    const list = pictures.length > 1 ? [mpfSegment(2 + lengthOf(head), pictures)] : [];
    return [...jpegOf([...head, ...list, ...coded]), ...followers.map((follower) => follower.bytes)];
  };
  return { blocks: main.blocks, hasGainMap: Boolean(gainMap), write };
}
