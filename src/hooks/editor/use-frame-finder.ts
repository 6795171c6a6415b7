import { useMemo, useState } from 'react';

import type { SourceMedia } from '@/converter';
import { converter } from '@/platform/converter';

import { useAsync } from '../use-async';
import { listedFrameAt, steadyFrameAt, type FrameFinder, type FrameList } from './frames';
import { useSettled } from './use-settled';

/** Listing frames reads their bytes, so a long video is listed by the page, with some of its neighbours. */
const PAGE_MS = 10_000;
const OVERLAP_MS = 2000;

/** Sound has no frames, and steps by a tenth of a second. */
const SOUND_STEPS = { startMs: 0, frameRate: 10 };

async function listPage(source: SourceMedia, page: number, endMs: number, signal: AbortSignal): Promise<FrameList> {
  const start = Math.max(0, page * PAGE_MS - OVERLAP_MS);
  const end = Math.min(endMs, (page + 1) * PAGE_MS + OVERLAP_MS);
  return { start, end, starts: await converter.previews.frameStarts(source, { startMs: start, endMs: end }, signal) };
}

/** Goes by the frames' true times around `nearMs` once they are read, and elsewhere by the frame rate. */
export function useFrameFinder(source: SourceMedia, nearMs: number, isSound: boolean): FrameFinder {
  const video = isSound ? undefined : source.tracks?.video;
  const page = useSettled(Math.floor(nearMs / PAGE_MS));
  const { value: latest } = useAsync(
    useMemo(
      () =>
        video && page !== undefined ? (signal: AbortSignal) => listPage(source, page, video.endMs, signal) : undefined,
      [source, video, page],
    ),
  );
  // The page before serves, by its overlap, while the next is read.
  const [list, setList] = useState(latest);
  if (latest && latest !== list) setList(latest);
  return (ms) => (video && list && listedFrameAt(ms, list)) ?? steadyFrameAt(ms, video ?? SOUND_STEPS);
}
