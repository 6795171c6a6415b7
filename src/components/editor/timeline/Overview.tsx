import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { lengthOf, type Span } from '@/hooks/editor/span';
import { formatClock } from '@/hooks/editor/time-text';
import { useIsShort } from '@/hooks/editor/use-is-short';
import { radii, spacing, useTheme } from '@/theme';

import { Label } from '../../Label';
import { along } from './along';

const TENTHS_UNDER_MS = 60_000;

/** The times at the timeline's two edges, and between them which part of the file a zoomed one shows. */
export function Overview({ view, durationMs }: { view: Span; durationMs: number }): ReactElement {
  const { colors } = useTheme();
  const hasTimes = !useIsShort();
  const edge = (ms: number): ReactNode =>
    hasTimes && (
      <Label variant="caption" tone="secondary" style={styles.time}>
        {formatClock(ms, lengthOf(view) < TENTHS_UNDER_MS ? 1 : 0)}
      </Label>
    );
  return (
    <View aria-hidden style={styles.row}>
      {edge(view.start)}
      {lengthOf(view) < durationMs && (
        <View style={[styles.file, { backgroundColor: colors.separator }]}>
          <View
            style={[along(view, { start: 0, end: durationMs }), styles.shown, { backgroundColor: colors.accent }]}
          />
        </View>
      )}
      {edge(view.end)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: spacing.xs,
    marginTop: 2,
    paddingHorizontal: spacing.lg,
  },
  time: { fontVariant: ['tabular-nums'] },
  file: { flex: 1, height: spacing.xs, borderRadius: radii.round },
  shown: { minWidth: spacing.xs, borderRadius: radii.round },
});
