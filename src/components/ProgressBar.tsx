import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/theme';
import { clamp } from '@/utils/numbers';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { colors } = useTheme();
  const percent = clamp(fraction * 100, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.filled, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, alignSelf: 'stretch', borderRadius: radii.round, overflow: 'hidden' },
  filled: { height: '100%', borderRadius: radii.round },
});
