import { numberOf, type ProbedStream } from '../../engine/ffprobe';
import type { Workspace } from '../../engine/workspace';
import { orientedSize } from '../../model/geometry';
import { hasAlpha, type VideoPicture } from '../../model/video-facts';
import { findAperture, type VideoFile } from './aperture';
import { hasInterlacedFrames, opensOpaque } from './first-frame';

const known = (value: string | undefined): string | undefined =>
  value && !/unknown|reserved/.test(value) ? value : undefined;

/** The display matrix sends x, y to ax + cy, bx + dy. Any other angle counts as the nearest right one. */
function orientationOf({ side_data_list: sideData }: ProbedStream): number {
  const rows = sideData?.find((side) => side.displaymatrix)?.displaymatrix;
  if (!rows) return 1;
  const [a, b, , c, d] = rows.replace(/\w+:/g, '').trim().split(/\s+/).map(Number);
  const swapsSides = Math.abs(b) > Math.abs(a);
  const [reversesX, reversesY] = (swapsSides ? [c, b] : [a, d]).map((factor) => factor < 0);
  return (swapsSides ? 4 : 0) + (reversesY ? (reversesX ? 3 : 4) : reversesX ? 2 : 1);
}

/** VP8 and VP9 keep their alpha beside the picture, where only a tag tells of it. */
function pixelFormatOf({ codec_name: codec = '', pix_fmt: format = 'unknown', tags }: ProbedStream): string {
  return /^vp[89]$/.test(codec) && (tags?.alpha_mode ?? tags?.ALPHA_MODE) === '1' ? 'yuva420p' : format;
}

export async function describePicture(
  stream: ProbedStream,
  file: VideoFile,
  workspace: Workspace,
): Promise<VideoPicture> {
  const stored = { width: stream.width ?? 0, height: stream.height ?? 0 };
  const aperture = await findAperture(file, stored, workspace.files);
  const shown = aperture?.area ?? stored;
  const isGif = stream.codec_name === 'gif';
  // Viewers ignore the aspect byte of a GIF.
  const pixelAspect = aperture?.pixelAspect ?? ((!isGif && numberOf(stream.sample_aspect_ratio)) || 1);
  const width = Math.round(shown.width * pixelAspect);
  const orientation = orientationOf(stream);
  const pixelFormat = pixelFormatOf(stream);

  return {
    ...orientedSize({ width, height: shown.height }, orientation),
    stored,
    aperture: aperture?.area,
    orientation,
    anamorphic: width !== shown.width,
    interlaced: await hasInterlacedFrames(stream, file.input, workspace),
    pixelFormat,
    colour: {
      matrix: known(stream.color_space),
      range: known(stream.color_range),
      transfer: known(stream.color_transfer),
      primaries: known(stream.color_primaries),
    },
    transparent: hasAlpha({ pixelFormat }) && !(isGif && (await opensOpaque(file.input, workspace))),
    spherical: stream.side_data_list?.some((side) => side.projection) ?? false,
  };
}
