import { clamp } from '../../../utils/numbers';
import { isSameSize, orientedSize, rotatedSize, type Framing } from '../../model/geometry';
import type { Rect } from '../../model/types';
import type { VideoPicture } from '../../model/video-facts';

/** The same framing said of the frame as it is stored, so that it can be cut and shrunk before it is turned. */
export interface StoredFraming {
  /** Unset where all of the frame is kept. */
  crop?: Rect;
  /** The stored orientation and the user's rotation as one, numbered as in EXIF. */
  orientation: number;
}

/** Each orientation is followed by the one that a further quarter turn clockwise gives. */
const QUARTER_TURNS = { plain: [1, 6, 3, 8], mirrored: [2, 7, 4, 5] };
/** The orientations that reverse left and right, and top and bottom, as seen in the result. */
const REVERSES = { x: [2, 3, 6, 7], y: [3, 4, 7, 8] };

function rotatedOrientation(orientation: number, rotation: number): number {
  const turns = QUARTER_TURNS.plain.includes(orientation) ? QUARTER_TURNS.plain : QUARTER_TURNS.mirrored;
  return turns[(turns.indexOf(orientation) + rotation / 90) % turns.length];
}

export function storedFraming(track: VideoPicture, { rotation, crop }: Framing): StoredFraming {
  const orientation = rotatedOrientation(track.orientation, rotation);
  if (!crop) return { orientation, crop: track.aperture };

  const shown = rotatedSize(track, rotation);
  const x = REVERSES.x.includes(orientation) ? shown.width - crop.width - crop.x : crop.x;
  const y = REVERSES.y.includes(orientation) ? shown.height - crop.height - crop.y : crop.y;
  const { width: left, height: top } = orientedSize({ width: x, height: y }, orientation);
  const size = orientedSize(crop, orientation);

  const aperture = track.aperture ?? { x: 0, y: 0, ...track.stored };
  const squeeze = aperture.width / orientedSize(shown, orientation).width;
  const width = Math.max(1, Math.round(size.width * squeeze));
  const stored = {
    x: aperture.x + clamp(Math.round(left * squeeze), 0, aperture.width - width),
    y: aperture.y + top,
    width,
    height: size.height,
  };
  return { orientation, crop: isSameSize(stored, track.stored) ? undefined : stored };
}
