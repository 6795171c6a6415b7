import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentSoft', ink: 'accent' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  repeatable,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      repeatable={repeatable}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[ground] }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} tone={ink} />}
      <Label variant="headline" tone={ink} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderCurve: 'continuous',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
