import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET, radii, spacing, useTheme } from '@/theme';

import { Label } from './Label';
import { Touchable } from './Touchable';

export interface ChoiceOption<T> {
  value: T;
  label: string;
}

export interface ChoiceProps<T> {
  label: string;
  /** For a group that a title nearby already names. */
  hideLabel?: boolean;
  options: ChoiceOption<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** One of a few values, as chips that fill their rows inside a Section. */
export function Choice<T>({ label, hideLabel, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.choice}>
      {!hideLabel && <Label>{label}</Label>}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={checked}
              onPress={() => onChange(option.value)}
              style={[styles.chip, { backgroundColor: checked ? colors.accent : colors.fill }]}
            >
              <Label variant="subhead" tone={checked ? 'onAccent' : 'text'} style={styles.chipLabel}>
                {option.label}
              </Label>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    maxWidth: '50%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.chip,
    borderCurve: 'continuous',
  },
  chipLabel: { fontWeight: '600' },
});
