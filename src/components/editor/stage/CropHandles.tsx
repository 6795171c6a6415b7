import type { ReactElement } from 'react';

import type { Crop, Grip } from '@/hooks/editor/crop';
import { boxOnStage, gripPoint, movedCrop, pointsPerPixel } from '@/hooks/editor/crop-grips';
import { CROP_MARGIN, type Framing } from '@/hooks/editor/use-framing';
import type { Point } from '@/hooks/editor/zoom';
import { MIN_TARGET } from '@/theme';
import { clamp } from '@/utils/numbers';

import { Handle } from '../Handle';

export const GRIPS: Record<string, Grip> = {
  'Top crop edge': { x: 0, y: -1 },
  'Bottom crop edge': { x: 0, y: 1 },
  'Left crop edge': { x: -1, y: 0 },
  'Right crop edge': { x: 1, y: 0 },
  'Top left crop corner': { x: -1, y: -1 },
  'Top right crop corner': { x: 1, y: -1 },
  'Bottom left crop corner': { x: -1, y: 1 },
  'Bottom right crop corner': { x: 1, y: 1 },
};

const ARROW_POINTS = 2;
const STEPS_IN_A_SWIPE = 6;

export function CropHandles({ framing }: { framing: Framing }): ReactElement[] {
  return Object.entries<Grip>({ 'Crop box': { x: 0, y: 0 }, ...GRIPS }).map(([label, grip]) => (
    <CropHandle key={label} label={label} grip={grip} framing={framing} />
  ));
}

function CropHandle({ label, grip, framing }: { label: string; grip: Grip; framing: Framing }): ReactElement {
  const { crop, picture, room, zoom } = framing;
  const isWholeBox = !grip.x && !grip.y;

  /** The nearest point on the stage to the grip, and how far the view must move to put the grip there. */
  function locate(of: Crop): { at: Point; away: Point } {
    const { x, y } = gripPoint(grip, boxOnStage(framing, of), room);
    const at = {
      x: clamp(x, CROP_MARGIN, room.width - CROP_MARGIN),
      y: clamp(y, CROP_MARGIN, room.height - CROP_MARGIN),
    };
    return { at, away: { x: at.x - x, y: at.y - y } };
  }

  function step(x: number, y: number): void {
    // Also moves on an icon, whose pixels are each wider than a step.
    const points = ARROW_POINTS * Math.max(1, pointsPerPixel(framing));
    const moved = movedCrop(framing, grip, { x: x * points, y: y * points });
    framing.setCrop(moved);
    zoom.panBy(locate(moved).away);
  }
  const swipe = (x: number, y: number): void => step(x * STEPS_IN_A_SWIPE, y * STEPS_IN_A_SWIPE);
  const moves = {
    'Move left': () => swipe(-1, 0),
    'Move right': () => swipe(1, 0),
    'Move up': () => swipe(0, -1),
    'Move down': () => swipe(0, 1),
  };

  const { at, away } = locate(crop);
  const position = { now: crop.x, max: picture.width, text: `${crop.x} pixels from the left, ${crop.y} from the top` };
  const size = {
    ...(grip.x ? { now: crop.w, max: picture.width } : { now: crop.h, max: picture.height }),
    text: `${crop.w} by ${crop.h} pixels`,
  };
  return (
    <Handle
      label={label}
      value={isWholeBox ? position : size}
      place={{ x: at.x - CROP_MARGIN, y: at.y - CROP_MARGIN, width: MIN_TARGET, height: MIN_TARGET }}
      isAway={Math.hypot(away.x, away.y) > 1}
      onFocus={() => zoom.panBy(away)}
      onArrow={({ x, y }) => step(x, y)}
      onAdjust={(sign) => (isWholeBox ? swipe(sign, sign) : swipe(sign * grip.x, sign * grip.y))}
      actions={isWholeBox ? moves : undefined}
    />
  );
}
