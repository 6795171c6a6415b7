import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { Point } from './zoom';

/** Something that a finger has taken hold of. Offsets count from where the finger came down. */
export interface Drag {
  move: (by: Point) => void;
  /** Takes the place of the last move. */
  drop?: (by: Point) => void;
}

const UNMOVED = { x: 0, y: 0 };

interface Finger {
  take: (drag: Drag, from: Point) => void;
  moveTo: (to: Point) => void;
  letGo: (isUndone: boolean) => void;
}

/** A gesture is built anew at each render, and what the finger holds must outlast that. */
function createFinger(): Finger {
  let held: { drag: Drag; from: Point } | undefined;
  let by = UNMOVED;
  return {
    take(drag, from) {
      [held, by] = [{ drag, from }, UNMOVED];
      drag.move(by);
    },
    moveTo({ x, y }) {
      if (!held) return;
      by = { x: x - held.from.x, y: y - held.from.y };
      held.drag.move(by);
    },
    letGo(isUndone) {
      if (held) (held.drag.drop ?? held.drag.move)(isUndone ? UNMOVED : by);
      held = undefined;
    },
  };
}

/** One finger's drags over a whole area. `grab` decides what is held, so that handles can lie close together. */
export function useDrag(grab: (at: Point) => Drag): PanGesture {
  const [finger] = useState(createFinger);
  return (
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ x, y, absoluteX, absoluteY }) => finger.take(grab({ x, y }), { x: absoluteX, y: absoluteY }))
      .onUpdate(({ absoluteX: x, absoluteY: y }) => finger.moveTo({ x, y }))
      // A second finger makes it a pinch, which must not leave an edit behind.
      .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && finger.letGo(true))
      .onFinalize(() => finger.letGo(false))
  );
}
