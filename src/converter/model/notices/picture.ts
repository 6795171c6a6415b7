import { formatBytes } from '../../../utils/units';
import type { Size } from '../types';

export const PICTURE_NOTICES = {
  animationDropped: 'Only the first frame of the animation is kept.',
  pagesDropped: ({ pages }: { pages: number }) => `Only the first of ${pages} pages is kept.`,
  gainMapDropped: 'The HDR gain map is left out, so highlights are less bright on an HDR screen.',
  motionClipDropped: 'The motion clip is left out, so this becomes a still photo.',
  extraPicturesDropped: "Depth maps are left out, so the blur can't be changed later.",
  shrunkForFormat: ({ format, width, height }: Size & { format: string }) =>
    `${format} can't hold a picture this large, so it becomes ${width} × ${height}.`,
  pictureShrunkForMemory: ({ width, height }: Size) =>
    `This picture is too large for the memory available, so it becomes ${width} × ${height}.`,
  coloursReduced: ({ colours }: { colours: number }) =>
    `The picture has at most ${colours} colours, since with more it would be larger than the original.`,
  pictureUnderTarget: ({ bytes }: { bytes: number }) =>
    `This picture needs only about ${formatBytes(bytes)} at the highest quality, so it won't fill the target.`,
  sharperAsPng: 'Text stays sharper in a PNG with fewer colours, which also fits this size.',
};
