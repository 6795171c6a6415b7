import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlwaysDarkContext, radii, SCRIM, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface BadgeProps {
  label: string;
  icon?: IconName;
  side: 'left' | 'right';
}

/** A few words over a top corner of a picture. */
export function Badge({ label, icon, side }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { [side]: spacing.sm }]}>
      <AlwaysDarkContext value={true}>
        {icon && <Icon name={icon} size={14} tone="text" />}
        <Label variant="footnote" style={styles.label}>
          {label}
        </Label>
      </AlwaysDarkContext>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: SCRIM,
    pointerEvents: 'none',
  },
  label: { fontWeight: '600' },
});
