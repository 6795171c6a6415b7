import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET, spacing, useTheme } from '@/theme';
import { clamp } from '@/utils/numbers';

import { arrowKeys, stepsAlong } from './arrow-keys';
import { IconButton } from './IconButton';
import { Label } from './Label';

interface SliderRowProps {
  label: string;
  /** Under a row that already shows the label and the value. */
  hideLabel?: boolean;
  /** The value in words. */
  valueLabel: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** The step buttons give exact values. In browsers the slider has no keyboard control of its own. */
export function SliderRow({
  label,
  hideLabel,
  valueLabel,
  value,
  min,
  max,
  step,
  onChange,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  const move = (steps: number): void => onChange(clamp(value + steps * step, min, max));
  return (
    <View style={styles.row}>
      {!hideLabel && (
        <View style={styles.heading}>
          <Label>{label}</Label>
          <Label tone="secondary" aria-live="polite" style={styles.value}>
            {valueLabel}
          </Label>
        </View>
      )}
      <View style={styles.controls}>
        <IconButton
          repeatable
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={value <= min}
          onPress={() => move(-1)}
        />
        <Slider
          {...arrowKeys((by) => move(stepsAlong(by)))}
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
        <IconButton
          repeatable
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= max}
          onPress={() => move(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  value: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  slider: { flex: 1, height: MIN_TARGET },
});
