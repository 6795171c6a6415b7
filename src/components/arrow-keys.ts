const ARROWS: Record<string, Direction | undefined> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const SHIFT_STEPS = 10;

/** In steps, with y growing downward. */
export interface Direction {
  x: number;
  y: number;
}

interface KeyEvent {
  nativeEvent: { key: string; shiftKey?: boolean; repeat?: boolean };
  preventDefault: () => void;
}

/** Props that put a view in the tab order and move it by the arrow keys, ten steps at a time with Shift. */
export const arrowKeys = (onMove: (by: Direction) => void): { tabIndex: 0; onKeyDown: (event: KeyEvent) => void } => ({
  tabIndex: 0,
  onKeyDown(event) {
    const arrow = ARROWS[event.nativeEvent.key];
    if (!arrow) return;
    event.preventDefault();
    const steps = event.nativeEvent.shiftKey ? SHIFT_STEPS : 1;
    onMove({ x: arrow.x * steps, y: arrow.y * steps });
  },
});

/** For a control with one value, which Right and Up raise. */
export const stepsAlong = ({ x, y }: Direction): number => x - y;

/** Props that press a radio or a switch by the space bar, which react-native-web does for buttons only. */
export const spaceKey = (onPress: () => void): { onKeyDown: (event: KeyEvent) => void } => ({
  onKeyDown(event) {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) onPress();
  },
});
