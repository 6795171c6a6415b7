import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET, useTheme } from '@/theme';
import { clamp } from '@/utils/numbers';

import { arrowKeys, stepsAlong } from './arrow-keys';

export interface SliderProps {
  label: string;
  /** The value in words. */
  valueLabel: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export const stepSlider = ({ value, min, max, step, onChange }: SliderProps, steps: number): void =>
  onChange(clamp(value + steps * step, min, max));

/** In browsers the library's slider has no keyboard control or spoken value of its own. */
export function Slider(props: SliderProps): ReactElement {
  const { label, valueLabel, value, min, max, step, onChange } = props;
  const { colors } = useTheme();
  return (
    <NativeSlider
      {...arrowKeys((by) => stepSlider(props, stepsAlong(by)))}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueLabel}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={(next) => next !== value && onChange(next)}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.separator}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TARGET } });
