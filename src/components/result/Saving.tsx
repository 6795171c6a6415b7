import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConversionJob } from '@/converter';
import { sizeChange, sizeTrend } from '@/jobs';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/units';

import { Label } from '../Label';

const TONES = { smaller: 'success', same: 'text', larger: 'warning' } as const;

export function Saving({ job: { source, outputSizeBytes = 0 } }: { job: ConversionJob }): ReactElement {
  const trend = sizeTrend(source.sizeBytes, outputSizeBytes);
  const [before, after] = [source.sizeBytes, outputSizeBytes].map(formatBytes);
  return (
    <View style={styles.saving}>
      <Label role="heading" aria-level={2} variant={trend === 'same' ? 'title' : 'largeTitle'} tone={TONES[trend]}>
        {sizeChange(source.sizeBytes, outputSizeBytes)}
      </Label>
      <Label tone="secondary">
        {`Was ${before}, now `}
        <Label variant="headline">{after}</Label>
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({ saving: { alignItems: 'center', paddingBottom: spacing.xs } });
