import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Stage } from '@/converter';
import { timeLeftLabel } from '@/hooks/time-left';
import { useJobSource } from '@/hooks/use-job-source';
import { useTimeLeft } from '@/hooks/use-time-left';
import { formatChange, outputName, type Job } from '@/jobs';
import { radii, spacing, useTheme } from '@/theme';

import { Button } from '../Button';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { SourceThumbnail } from '../SourceThumbnail';

const STAGE_LABELS: Record<Stage, string> = {
  preparing: 'Preparing',
  copying: 'Copying without re-encoding',
  converting: 'Converting',
  refitting: 'Making another pass to fit the target size',
  finishing: 'Finishing',
};

/** Keeps the card from jumping when the time left comes and goes. */
const EMPTY_LINE = '\u00A0';

function stageLabel({ status, stage = 'preparing' }: Job): string {
  if (status === 'queued') return 'Waiting for its turn';
  return status === 'paused' ? 'Paused until the app is open again' : STAGE_LABELS[stage];
}

export function JobProgress({ job, onCancel }: { job: Job; onCancel: () => void }): ReactElement {
  const { colors } = useTheme();
  const source = useJobSource(job);
  const leftMs = useTimeLeft(job.id);
  return (
    <Screen footer={<Button label="Cancel" variant="danger" onPress={onCancel} />}>
      <View style={styles.middle}>
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <SourceThumbnail source={source} kind={job.source.kind} size={120} />
          <View style={styles.lines}>
            <Label variant="headline" numberOfLines={2} style={styles.centred}>
              {outputName(job)}
            </Label>
            <Label variant="subhead" tone="secondary" style={styles.centred}>
              {formatChange(job)}
            </Label>
          </View>
          <Label variant="largeTitle" style={styles.percent}>{`${Math.floor(job.progress * 100)}%`}</Label>
          <ProgressBar label="Conversion progress" fraction={job.progress} />
          <View style={styles.lines}>
            <Label aria-live="polite" variant="subhead" style={styles.centred}>
              {stageLabel(job)}
            </Label>
            <Label variant="subhead" tone="secondary" style={styles.centred}>
              {leftMs === undefined ? EMPTY_LINE : timeLeftLabel(leftMs)}
            </Label>
          </View>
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
  lines: { alignSelf: 'stretch', gap: spacing.xs },
  centred: { textAlign: 'center' },
  percent: { fontVariant: ['tabular-nums'] },
});
