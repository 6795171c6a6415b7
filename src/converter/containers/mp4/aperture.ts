import type { Size } from '../../model/types';
import type { StatedAperture } from '../../model/video-facts';
import { viewOf } from '../bytes';
import { bodiesAt, boxesIn } from './boxes';

const DESCRIPTIONS_HEADER_BYTES = 8;
/** The fields of a video's sample description, before its boxes. */
const VIDEO_FIELDS_BYTES = 78;

function fractionsIn(body: Uint8Array = new Uint8Array()): number[] {
  const view = viewOf(body);
  return Array.from({ length: body.length >> 3 }, (_, i) => view.getInt32(8 * i) / view.getUint32(8 * i + 4));
}

/** The clean aperture of a video track, as Live Photo movies have. */
export function cleanAperture(trak: Uint8Array, stored: Size): StatedAperture | undefined {
  const [descriptions] = bodiesAt(trak, 'mdia', 'minf', 'stbl', 'stsd');
  const boxes =
    descriptions && boxesIn(descriptions.subarray(DESCRIPTIONS_HEADER_BYTES))[0]?.body.subarray(VIDEO_FIELDS_BYTES);
  if (!boxes) return undefined;
  const [width, height, right, down] = fractionsIn(bodiesAt(boxes, 'clap')[0]);
  if (down === undefined) return undefined;
  const [pixelAspect = 1] = fractionsIn(bodiesAt(boxes, 'pasp')[0]);
  // The offsets are from centre to centre.
  const [x, y] = [(stored.width - width) / 2 + right, (stored.height - height) / 2 + down];
  return { area: { x, y, width, height }, pixelAspect };
}
