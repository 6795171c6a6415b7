import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MediaKind } from '@/converter';
import { radii, spacing, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Label } from '../Label';

const SHARE_OF_WINDOW = 0.34;
const AUDIO_HEIGHT = 96;

/** Its size never depends on what has loaded, so the screen doesn't jump. */
export function PreviewFrame({ kind, children }: { kind: MediaKind; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const size = kind === 'audio' ? { minHeight: AUDIO_HEIGHT } : { height: Math.max(180, height * SHARE_OF_WINDOW) };
  return <View style={[styles.frame, size, { backgroundColor: colors.card }]}>{children}</View>;
}

export function PreviewPending({ failed }: { failed: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.pending}>
      {failed ? (
        <Icon name="eye-off-outline" size={28} />
      ) : (
        <ActivityIndicator aria-label="Preparing the preview" color={colors.accent} />
      )}
      {failed && (
        <Label variant="subhead" tone="secondary">
          No preview for this file
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', borderRadius: radii.card, borderCurve: 'continuous', overflow: 'hidden' },
  pending: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
