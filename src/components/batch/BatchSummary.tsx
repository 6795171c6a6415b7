import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { batchStatusLine, convertedCount, isActive, progressOf, totalsOf, type Batch, type Job } from '@/jobs';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/units';

import { statusTone } from '../history/status-tone';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { Section } from '../Section';

/** The progress of the whole, and then its saving. */
export function BatchSummary({ batch, jobs }: { batch: Batch; jobs: Job[] }): ReactElement {
  const { sourceBytes, outputBytes } = totalsOf(jobs);
  const isRunning = jobs.some(isActive);
  return (
    <Section>
      <View style={styles.card}>
        <Label variant="title" tone={isRunning ? 'text' : statusTone(jobs)} style={styles.figures}>
          {batchStatusLine(jobs)}
        </Label>
        {isRunning && <ProgressBar label="Progress of all files" fraction={progressOf(jobs)} />}
        <Label aria-live="polite" variant="subhead" tone="secondary" style={styles.figures}>
          {convertedCount(batch, jobs)}
          {sourceBytes > 0 ? ` · ${formatBytes(sourceBytes)} → ${formatBytes(outputBytes)}` : null}
        </Label>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  figures: { fontVariant: ['tabular-nums'] },
});
