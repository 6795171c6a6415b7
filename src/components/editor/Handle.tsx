import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import type { Rect } from '@/converter';

import { arrowKeys, type Direction } from '../arrow-keys';
import { placedAt } from './placed-at';

interface HandleProps {
  label: string;
  value: { now: number; max: number; text: string };
  place: Rect;
  /** For one that a zoom has put out of view. It waits unseen at the edge, so that it can still take the focus. */
  isAway?: boolean;
  onFocus?: () => void;
  onArrow: (by: Direction) => void;
  /** What other keys do, by their names. */
  keys?: Record<string, () => void>;
  /** A screen reader's swipe up or down. */
  onAdjust: (sign: 1 | -1) => void;
  /** What else a screen reader offers, by the words that it says. */
  actions?: Record<string, () => void>;
  children?: ReactNode;
}

/** Something that is dragged, as a keyboard and a screen reader meet it. The area around it follows the finger. */
export function Handle({
  label,
  value,
  place,
  isAway,
  onFocus,
  onArrow,
  keys = {},
  onAdjust,
  actions = {},
  children,
}: HandleProps): ReactElement {
  const all: Record<string, () => void> = { increment: () => onAdjust(1), decrement: () => onAdjust(-1), ...actions };
  const arrows = arrowKeys(onArrow);
  const keyboard: typeof arrows = {
    ...arrows,
    onKeyDown(event) {
      if (!(event.nativeEvent.key in keys)) return arrows.onKeyDown(event);
      event.preventDefault();
      keys[event.nativeEvent.key]();
    },
  };
  return (
    <View
      {...keyboard}
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(value.max)}
      aria-valuenow={Math.round(value.now)}
      aria-valuetext={value.text}
      accessibilityActions={Object.keys(all).map((name) => (name in actions ? { name, label: name } : { name }))}
      onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) => all[nativeEvent.actionName]?.()}
      onFocus={onFocus}
      style={[placedAt(place), styles.handle, isAway && styles.away]}
    >
      {!isAway && children}
    </View>
  );
}

const styles = StyleSheet.create({ handle: { cursor: 'pointer' }, away: { pointerEvents: 'none' } });
