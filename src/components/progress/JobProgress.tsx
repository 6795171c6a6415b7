import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConversionJob, Stage } from '@/converter';
import { formatChange, outputName, useJobs } from '@/jobs';
import { radii, spacing, useTheme } from '@/theme';

import { Button } from '../Button';
import { KindTile } from '../KindTile';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';

const STAGE_LABELS: Record<Stage, string> = {
  preparing: 'Preparing',
  copying: 'Copying without re-encoding',
  converting: 'Converting',
  refitting: 'Making another pass to fit the target size',
  finishing: 'Finishing',
};

function stageLabel({ status }: ConversionJob, stage: Stage): string {
  if (status === 'queued') return 'Waiting for its turn';
  return status === 'paused' ? 'Paused until the app is open again' : STAGE_LABELS[stage];
}

export function JobProgress({ job, onCancel }: { job: ConversionJob; onCancel: () => void }): ReactElement {
  const { colors } = useTheme();
  const stage = useJobs((state) => state.stage);
  return (
    <Screen footer={<Button label="Cancel" variant="danger" onPress={onCancel} />}>
      <View style={styles.middle}>
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <KindTile job={job} size={56} />
          <View style={styles.names}>
            <Label variant="headline" numberOfLines={2} style={styles.centred}>
              {outputName(job)}
            </Label>
            <Label variant="subhead" tone="secondary" style={styles.centred}>
              {formatChange(job)}
            </Label>
          </View>
          <Label variant="largeTitle" style={styles.percent}>{`${Math.floor(job.progress * 100)}%`}</Label>
          <ProgressBar label="Conversion progress" fraction={job.progress} />
          <Label aria-live="polite" variant="subhead" tone="secondary" style={styles.centred}>
            {stageLabel(job, stage)}
          </Label>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  names: { alignSelf: 'stretch', gap: spacing.xs },
  centred: { textAlign: 'center' },
  percent: { fontVariant: ['tabular-nums'] },
});
