import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip, ChipGroup } from './Chip';
import { Label } from './Label';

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
  return (
    <View style={styles.choice}>
      {!hideLabel && <Label style={styles.label}>{label}</Label>}
      <ChipGroup label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, padding: spacing.md },
  label: { paddingHorizontal: spacing.xs },
  chip: { maxWidth: '50%' },
});
