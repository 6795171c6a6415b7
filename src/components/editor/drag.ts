import { Gesture, type PanGesture } from 'react-native-gesture-handler';

/** In points from where the drag began. */
export interface Offset {
  x: number;
  y: number;
}

/** Shows a value while the finger moves, and commits it when the finger lifts. */
export const dragGesture = <T>(
  valueAt: (by: Offset) => T,
  show: (value: T | undefined) => void,
  commit: (value: T) => void,
): PanGesture =>
  Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX: x, translationY: y }) => show(valueAt({ x, y })))
    .onEnd(({ translationX: x, translationY: y }) => (x !== 0 || y !== 0) && commit(valueAt({ x, y })))
    .onFinalize(() => show(undefined));
