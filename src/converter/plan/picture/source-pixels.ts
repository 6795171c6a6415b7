import type { ImageFacts } from '../../model/picture-facts';
import type { SourceMedia } from '../../model/source';
import type { Size } from '../../model/types';
import { isHdr } from '../../model/video-facts';

export type Pixels = Pick<ImageFacts, 'hasAlpha' | 'isGrey' | 'chromaStep' | 'depth' | 'hdr' | 'bytesPerPixel'>;

export const uprightSizeOf = ({ width = 0, height = 0 }: SourceMedia): Size => ({ width, height });

/** Of a still picture, or of a frame of a video or a GIF. */
export function pixelsOf({ image, tracks }: SourceMedia): Pixels {
  if (image) return image;
  const video = tracks?.video;
  const hdr = video && isHdr(video) ? video.colour : undefined;
  return { hasAlpha: Boolean(video?.transparent), isGrey: false, chromaStep: 2, depth: 8, hdr, bytesPerPixel: 4 };
}
