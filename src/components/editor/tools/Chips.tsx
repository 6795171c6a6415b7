import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from '../../Chip';
import type { ChoiceProps } from '../../Choice';
import { ToolRow } from './ToolRow';

/** One of a few values, in a single line, so that the stage keeps its height. */
export function Chips<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <ToolRow inset={spacing.lg}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            minor
            key={option.label}
            label={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          />
        ))}
      </View>
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  chip: { paddingHorizontal: 6 },
});
