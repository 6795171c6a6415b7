import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLabel, type SourceMedia } from '@/converter';
import { spacing } from '@/theme';
import { formatBytes, formatDimensions, formatDuration } from '@/utils/units';

import { Icon } from '../Icon';
import { Label } from '../Label';
import { useOpenEditor } from '../navigation/use-open-editor';
import { SourceThumbnail } from '../SourceThumbnail';
import { Touchable } from '../Touchable';

function factsOf({ kind, format, sizeBytes, width, height, durationMs }: SourceMedia): string {
  const extent =
    kind === 'image'
      ? width && height && formatDimensions({ width, height })
      : durationMs && formatDuration(durationMs);
  return [formatLabel(format), formatBytes(sizeBytes), extent].filter(Boolean).join(' · ');
}

/** Also the way to the Editor, which Convert again passes by. */
export function FileCard({ source }: { source: SourceMedia }): ReactElement {
  const openEditor = useOpenEditor();
  return (
    <Touchable aria-label={`Edit ${source.name}, ${factsOf(source)}`} onPress={openEditor} style={styles.row}>
      <SourceThumbnail source={source} kind={source.kind} size={44} />
      <View style={styles.text}>
        <Label variant="headline" numberOfLines={1} ellipsizeMode="middle">
          {source.name}
        </Label>
        <Label variant="footnote" tone="secondary">
          {factsOf(source)}
        </Label>
      </View>
      <Icon name="create-outline" tone="accent" />
    </Touchable>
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
