import { lengthOf, type Span } from './span';
import type { CachedFrame, FrameOrder } from './use-frame-cache';

export interface Tile extends Span {
  /** The moment that it shows. */
  atMs: number;
  uri?: string;
}

/** Key frames are rarely further apart than half of this, so one lies within such a tile. */
const ROUGH_ENOUGH_MS = 20_000;

/** Tiles halve at each doubling of the zoom, so that they keep their times, and their pictures, as the view moves. */
export function tilesIn(view: Span, durationMs: number, across: number): Tile[] {
  const count = across * 2 ** Math.round(Math.log2(durationMs / lengthOf(view)));
  const tileMs = durationMs / count;
  const first = Math.floor(view.start / tileMs);
  return Array.from({ length: Math.min(count, Math.ceil(view.end / tileMs)) - first }, (_, index) => {
    const start = (first + index) * tileMs;
    return { start, end: start + tileMs, atMs: start + tileMs / 2 };
  });
}

/** A slow decoder fills the strip with key frames first, and then with the true frames where those can differ much. */
export function nextThumbnail(tiles: Tile[], made: CachedFrame[], isRoughFirst: boolean): FrameOrder | undefined {
  const rough = isRoughFirst ? tiles : [];
  const exact = tiles.filter((tile) => !isRoughFirst || lengthOf(tile) < ROUGH_ENOUGH_MS);
  return [
    ...rough.map(({ atMs }) => ({ atMs, isRough: true })),
    ...exact.map(({ atMs }) => ({ atMs, isRough: false })),
  ].find((order) => !made.some(({ atMs, isRough }) => atMs === order.atMs && isRough === order.isRough));
}

/** The best picture of a moment so far, which keeps the strip and the stage filled while their own are made. */
export function nearestTo(ms: number, made: CachedFrame[]): CachedFrame | undefined {
  const pictures = made.filter(({ uri }) => uri);
  const distances = pictures.map(({ atMs }) => Math.abs(atMs - ms));
  return pictures[distances.lastIndexOf(Math.min(...distances))];
}
