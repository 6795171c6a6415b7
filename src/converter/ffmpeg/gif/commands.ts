import type { SourceContext } from '../../engine/context';
import { guardedInput } from '../../engine/ffprobe';
import { withShortSide } from '../../model/geometry';
import { hasAlpha } from '../../model/video-facts';
import type { GifPlan } from '../../plan/gif/gif-plan';
import { gifShapeAt, type GifShape } from '../../plan/gif/gif-shape';
import { seconds, type Timeline } from '../../plan/timed/timeline';
import { rawInput } from '../picture/command';
import { seekOptions } from '../timed/options';
import { videoTimingFilters } from '../timed/video-timing';
import { videoInputOptions } from '../video/arguments';
import { deinterlaceFilters, pictureFilters } from '../video/filters';

/** Where a GIF's frames are decoded from. */
export interface FrameSource {
  path: string;
  stream: string;
}

// An ordered pattern stays the same from frame to frame, so still areas cost nothing.
const USE_PALETTE = 'paletteuse=dither=bayer:bayer_scale=4:diff_mode=rectangle';
/** A palette needs every frame, but not every pixel. */
const PALETTE_SHORT_SIDE = 180;

function frames(
  { track, request }: GifPlan,
  { size, frameRate }: GifShape,
  timeline: Timeline,
  { stream }: FrameSource,
): string {
  const filters = [
    ...deinterlaceFilters(track),
    ...videoTimingFilters({ track, frameRate }, timeline),
    `trim=end=${seconds(Math.max(timeline.durationMs, 1000 / frameRate))}`,
    ...pictureFilters(track, { edit: request.edit, size, pixelFormat: hasAlpha(track) ? 'gbrap' : 'gbrp' }),
    'format=bgra',
  ];
  return `[${stream}]${filters.join(',')}`;
}

function open({ track }: GifPlan, timeline: Timeline, { path }: FrameSource, context: SourceContext): string[] {
  const threads = context.capabilities.limits.threads?.decode;
  return [
    ...(threads ? ['-filter_complex_threads', `${threads}`, '-threads', `${threads}`] : []),
    // A new frame size would restart the filters, which lose the palette. Only the deinterlacer needs that restart.
    ...(track.interlaced ? [] : ['-reinit_filter', '0']),
    ...[...seekOptions(timeline), ...videoInputOptions(track, context), ...guardedInput(path)],
  ];
}

/** The palette is made in a run of its own: within one graph, every frame would wait in memory for it. */
export function paletteCommand(plan: GifPlan, from: FrameSource, palette: string, context: SourceContext): string[] {
  const { size, frameRate } = gifShapeAt(plan.range, plan.share);
  // A drawing's few exact colours would be blended by scaling.
  const shape = {
    frameRate,
    size: plan.request.source.kind === 'gif' ? size : withShortSide(size, PALETTE_SHORT_SIDE),
  };
  const graph = `${frames(plan, shape, plan.timeline, from)},palettegen`;
  return [
    ...open(plan, plan.timeline, from, context),
    '-filter_complex',
    graph,
    '-frames:v',
    '1',
    '-f',
    'rawvideo',
    palette,
  ];
}

export function gifCommand(
  plan: GifPlan,
  shape: GifShape,
  from: FrameSource,
  palette: string,
  context: SourceContext,
): string[] {
  return [
    ...open(plan, plan.timeline, from, context),
    ...rawInput(palette, { width: 16, height: 16 }, 'bgra', context.capabilities.limits).args,
    ...['-filter_complex', `${frames(plan, shape, plan.timeline, from)}[frames];[frames][1:v]${USE_PALETTE}`],
    ...['-map_metadata', '-1', '-f', 'gif'],
  ];
}

/** Encodes a short stretch with a palette of its own. */
export function gifTrialCommand(plan: GifPlan, stretch: Timeline, from: FrameSource, context: SourceContext): string[] {
  const picture = frames(plan, gifShapeAt(plan.range, plan.share), stretch, from);
  const graph = `${picture},split[frames][colours];[colours]palettegen[palette];[frames][palette]${USE_PALETTE}[out]`;
  return [...open(plan, stretch, from, context), '-filter_complex', graph, '-map', '[out]', '-c:v', 'gif'];
}
