import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Label } from './Label';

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
  pending: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
