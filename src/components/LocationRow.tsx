import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { locationIn } from '@/converter';
import { MIN_TARGET, spacing } from '@/theme';

import { Icon } from './Icon';
import { Label } from './Label';

export type LocationState = ReturnType<typeof locationIn>;

const STATES = {
  stated: { text: 'Includes a location', icon: 'location', tone: 'warning' },
  possible: { text: 'May include a location', icon: 'location-outline', tone: 'text' },
  none: { text: 'No location', icon: 'shield-checkmark', tone: 'success' },
} as const;

/** Whether those who get a file can see where it was made. */
export function LocationRow({ state, action }: { state: LocationState; action?: ReactNode }): ReactElement {
  const { text, icon, tone } = STATES[state];
  return (
    <View style={styles.row}>
      <Icon name={icon} tone={tone} />
      <Label tone={tone} aria-live="polite" style={styles.text}>
        {text}
      </Label>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.lg },
  text: { flex: 1, paddingVertical: spacing.sm },
});
