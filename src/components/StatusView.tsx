import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface StatusViewProps {
  title: string;
  message?: string;
  /** Without an icon it shows a spinner. */
  icon?: IconName;
  tone?: 'accent' | 'danger';
  /** What to do next. */
  children?: ReactNode;
}

/** The one empty, loading and error view. */
export function StatusView({ title, message, icon, tone = 'accent', children }: StatusViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={styles.view}>
      <View aria-hidden style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
        {icon ? <Icon name={icon} size={34} tone={tone} /> : <ActivityIndicator color={colors[tone]} />}
      </View>
      <Label variant="headline" style={styles.centred}>
        {title}
      </Label>
      {message ? (
        <Label variant="subhead" tone="secondary" style={styles.centred}>
          {message}
        </Label>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  centred: { width: '100%', maxWidth: 340, textAlign: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.md, minWidth: 200 },
});
