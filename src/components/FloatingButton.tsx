import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useSingleTap } from '@/hooks/use-single-tap';
import { MIN_TARGET, radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface FloatingButtonProps {
  label: string;
  /** The accessible name. */
  name: string;
  icon: IconName;
  onPress: () => void;
}

/** A pill over the foot of a picture: glass where the system draws it, and a plain card elsewhere. */
export function FloatingButton({ label, name, icon, onPress }: FloatingButtonProps): ReactElement {
  const { colors } = useTheme();
  const pressOnce = useSingleTap(onPress);
  const ground = (pressed: boolean): string => (pressed ? colors.accentSoft : colors.fill);
  // Not a Touchable: glass answers a press by itself, and stops drawing under a parent that fades.
  return (
    <Pressable role="button" aria-label={name} onPress={pressOnce} style={styles.place}>
      {({ pressed }) => (
        <GlassView
          isInteractive
          style={[styles.pill, !isLiquidGlassAvailable() && { backgroundColor: ground(pressed) }]}
        >
          <Icon name={icon} tone="text" />
          <Label variant="headline">{label}</Label>
        </GlassView>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', bottom: spacing.md, alignSelf: 'center', borderRadius: radii.round },
  pill: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
});
