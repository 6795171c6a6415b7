import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToast } from '@/stores/toast';
import { radii, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Label } from './Label';

const SHOWN_MS = 2500;

/** Shows what `showToast` was given, over the navigation bar. It is mounted once, at the root. */
export function Toast(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.place, { top: insets.top + spacing.sm }]}>
      <Animated.View role="status" entering={FadeInUp} style={[styles.pill, { backgroundColor: colors.text }]}>
        <Icon name="checkmark-circle" tone="page" />
        <Label variant="subhead" tone="page" numberOfLines={2} style={styles.message}>
          {toast.message}
        </Label>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.round,
  },
  message: { flexShrink: 1, fontWeight: '600' },
});
