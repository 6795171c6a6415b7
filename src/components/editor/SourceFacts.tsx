import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLabel, type MediaKind, type SourceMedia } from '@/converter';
import { spacing } from '@/theme';
import { formatBytes, formatDimensions, formatDuration } from '@/utils/units';

import { Label } from '../Label';

const KIND_LABELS: Record<MediaKind, string> = { image: 'Image', video: 'Video', audio: 'Audio', gif: 'Animation' };

export function SourceFacts({ source, hasName }: { source: SourceMedia; hasName: boolean }): ReactElement {
  const { name, kind, format, sizeBytes, width, height, durationMs } = source;
  const facts = [
    KIND_LABELS[kind],
    formatLabel(format),
    formatBytes(sizeBytes),
    width && height && formatDimensions({ width, height }),
    durationMs && formatDuration(durationMs),
  ];
  return (
    <View accessible style={styles.facts}>
      {hasName && (
        <Label variant="footnote" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {name}
        </Label>
      )}
      <Label variant="caption" tone="secondary" style={styles.line}>
        {facts.filter(Boolean).join(' · ')}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  name: { fontWeight: '600' },
  line: { textAlign: 'center' },
});
