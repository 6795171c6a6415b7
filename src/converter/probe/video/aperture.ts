import { cleanAperture } from '../../containers/mp4/aperture';
import { isSameSize, shortSideOf } from '../../model/geometry';
import type { FilesPort } from '../../model/ports';
import type { Size } from '../../model/types';
import type { StatedAperture } from '../../model/video-facts';
import { readPixelCrop } from './matroska-crop';

export interface VideoFile {
  input: string;
  demuxer: string;
  /** The body of the stream's "trak" box, in an MP4 or MOV. */
  trak?: Uint8Array;
}

/** In whole pixels; unset where it hides nothing or makes no sense. FFmpeg reports it only from version 7.1. */
export async function findAperture(
  { input, demuxer, trak }: VideoFile,
  stored: Size,
  files: FilesPort,
): Promise<StatedAperture | undefined> {
  const stated =
    demuxer === 'matroska' ? await readPixelCrop(input, stored, files) : trak && cleanAperture(trak, stored);
  if (!stated) return undefined;
  const [x, y] = [stated.area.x, stated.area.y].map(Math.floor);
  const [width, height] = [stated.area.width, stated.area.height].map(Math.round);
  const area = { x, y, width, height };
  const isInside = Math.min(x, y, stored.width - x - width, stored.height - y - height) >= 0 && shortSideOf(area) > 0;
  const pixelAspect = Number.isFinite(stated.pixelAspect) && stated.pixelAspect > 0 ? stated.pixelAspect : 1;
  return isInside && !isSameSize(area, stored) ? { area, pixelAspect } : undefined;
}
