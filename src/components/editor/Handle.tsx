import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { MIN_TARGET } from '@/theme';

import { arrowKeys, type Direction } from '../arrow-keys';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

interface HandleProps {
  label: string;
  value: { now: number; max: number; text: string };
  gesture: PanGesture;
  onArrow: (by: Direction) => void;
  /** A screen reader's swipe up or down. */
  onAdjust: (sign: 1 | -1) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The touch area of something that is moved by finger, mouse, arrow keys or screen reader. */
export function Handle({ label, value, gesture, onArrow, onAdjust, style, children }: HandleProps): ReactElement {
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...arrowKeys(onArrow)}
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(value.max)}
        aria-valuenow={Math.round(value.now)}
        aria-valuetext={value.text}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={[styles.handle, style]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MIN_TARGET,
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
