import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Label } from './Label';
import { Slider, stepSlider, type SliderProps } from './Slider';

interface SliderRowProps extends SliderProps {
  /** Under a row that already shows the label and the value. */
  hideLabel?: boolean;
}

/** The step buttons give exact values. */
export function SliderRow({ hideLabel, ...slider }: SliderRowProps): ReactElement {
  const { label, valueLabel, value, min, max } = slider;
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
          onPress={() => stepSlider(slider, -1)}
        />
        <Slider {...slider} />
        <IconButton
          repeatable
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= max}
          onPress={() => stepSlider(slider, 1)}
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
});
