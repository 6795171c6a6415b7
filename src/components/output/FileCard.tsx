import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLabel, type SourceMedia } from '@/converter';
import { spacing } from '@/theme';
import { formatBytes, formatDimensions, formatDuration } from '@/utils/units';

import { Label } from '../Label';
import { SourceThumbnail } from '../SourceThumbnail';

function factsOf({ kind, format, sizeBytes, width, height, durationMs }: SourceMedia): string {
  const extent =
    kind === 'image'
      ? width && height && formatDimensions({ width, height })
      : durationMs && formatDuration(durationMs);
  return [formatLabel(format), formatBytes(sizeBytes), extent].filter(Boolean).join(' · ');
}

export function FileCard({ source }: { source: SourceMedia }): ReactElement {
  return (
    <View style={styles.row}>
      <SourceThumbnail source={source} kind={source.kind} size={44} />
      <View style={styles.text}>
        <Label variant="headline" numberOfLines={1} ellipsizeMode="middle">
          {source.name}
        </Label>
        <Label variant="footnote" tone="secondary">
          {factsOf(source)}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
});
