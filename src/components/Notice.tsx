import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Label } from './Label';

const TONES = {
  info: { ground: 'accentSoft', ink: 'accent', icon: 'information-circle' },
  warning: { ground: 'warningSoft', ink: 'warning', icon: 'warning' },
  danger: { ground: 'dangerSoft', ink: 'danger', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
}

export function Notice({ message, tone = 'info' }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { ground, ink, icon } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} tone={ink} />
      <Label variant="subhead" tone={ink} style={styles.message}>
        {message}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    borderCurve: 'continuous',
  },
  message: { flex: 1 },
});
