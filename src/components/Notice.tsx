import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Label } from './Label';
import { TextButton } from './TextButton';

const TONES = {
  info: { ground: 'accentSoft', ink: 'accent', icon: 'information-circle' },
  warning: { ground: 'warningSoft', ink: 'warning', icon: 'warning' },
  danger: { ground: 'dangerSoft', ink: 'danger', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  /** What to do about it. */
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'info', action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { ground, ink, icon } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.words}>
        <Icon name={icon} size={18} tone={ink} />
        <Label variant="footnote" tone={ink} style={styles.message}>
          {message}
        </Label>
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} tone={ink} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.chip,
    borderCurve: 'continuous',
  },
  words: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  action: { alignSelf: 'flex-end', maxWidth: '100%', marginTop: -spacing.md },
  message: { flex: 1 },
});
