import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { fitWithin, withShortSide, type Size, type SourceMedia } from '@/converter';
import { converter } from '@/platform/converter';
import { saveThumbnail } from '@/platform/player';

import { nearestTo, nextThumbnail, tilesIn, type Tile } from './filmstrip';
import type { Decoder } from './playback';
import { holds, middleOf } from './span';
import { useFrameCache, type CachedFrame, type FrameMaker } from './use-frame-cache';
import type { Timeline } from './use-timeline';

const STAGE_BOUNDS = { width: 1280, height: 1280 };
const THUMBNAIL_SHORT_SIDE = 120;

export interface VideoFrames {
  /** The converter's frame at the playhead, or the nearest picture at hand while that is awaited. */
  still?: CachedFrame;
  isStillLate: boolean;
  tiles: Tile[];
  isStripLate: boolean;
}

const byConverter =
  (source: SourceMedia, size: Size): FrameMaker =>
  (order, dir, signal) =>
    converter.previews.frame(source, { ...order, size }, dir, signal);

const byPlayer =
  ({ uri }: SourceMedia, { width }: Size): FrameMaker =>
  async ({ atMs }, dir) => {
    const path = `${dir}/frame.jpg`;
    await saveThumbnail(uri, { atMs, width }, path);
    return path;
  };

/** The pictures for the stage and the filmstrip. The filmstrip waits whenever the stage needs the processor. */
export function useVideoFrames(
  source: SourceMedia,
  { frame, view, playhead, isDragging }: Timeline,
  decoder: Decoder,
  tilesAcross: number,
): VideoFrames {
  const makers = useMemo(() => {
    const video = source.tracks?.video;
    if (!video || !decoder) return {};
    const small = withShortSide(video, THUMBNAIL_SHORT_SIDE);
    if (decoder === 'player') return { thumbnail: byPlayer(source, small) };
    return { thumbnail: byConverter(source, small), still: byConverter(source, fitWithin(video, STAGE_BOUNDS)) };
  }, [source, decoder]);
  const isIdle = useIsFocused() && !playhead.playing;

  const current = (made: CachedFrame[]): CachedFrame | undefined => made.find(({ atMs }) => holds(frame, atMs));
  const stills = useFrameCache(
    (made) => (current(made) ? undefined : { atMs: middleOf(frame) }),
    isIdle ? makers.still : undefined,
  );
  const isStillLate = decoder === 'converter' && isIdle && !current(stills);

  const tiles = tilesIn(view, source.durationMs ?? view.end, tilesAcross);
  const isRoughFirst = decoder === 'converter' && source.tracks?.seekLeadMs !== undefined;
  const thumbnails = useFrameCache(
    (made) => nextThumbnail(tiles, made, isRoughFirst),
    isIdle && !isStillLate && !isDragging ? makers.thumbnail : undefined,
  );
  const standIns = decoder === 'converter' ? [...thumbnails, ...stills] : [];

  return {
    still: current(stills) ?? nearestTo(playhead.playing?.start ?? frame.start, standIns),
    isStillLate,
    tiles: tiles.map((tile) => ({ ...tile, uri: nearestTo(tile.atMs, thumbnails)?.uri })),
    isStripLate: thumbnails.length < tilesAcross,
  };
}
