import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import type { ConversionJob } from '@/converter';
import { useFileGone } from '@/hooks/use-file-gone';
import { FILE_GONE, formatChange, outputName, statusLine } from '@/jobs';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/units';

import { Icon } from '../Icon';
import { Label } from '../Label';
import { Touchable } from '../Touchable';
import { JobThumbnail } from './JobThumbnail';

const DATE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const openJob = ({ id, status }: ConversionJob): void =>
  router.navigate({ pathname: status === 'succeeded' ? '/result' : '/progress', params: { id } });

interface JobRowProps extends Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  job: ConversionJob;
  onPress: () => void;
}

export function JobRow({ job, onPress, ...actions }: JobRowProps): ReactElement {
  const isGone = useFileGone(job.outputUri);
  const sizes = [job.source.sizeBytes, job.outputSizeBytes].flatMap((bytes) => (bytes ? [formatBytes(bytes)] : []));
  const facts = [formatChange(job), sizes.join(' → ')];
  const status = isGone ? FILE_GONE : statusLine(job);
  const date = DATE.format(new Date(job.createdAt));

  return (
    <Touchable
      {...actions}
      aria-label={[outputName(job), status, ...facts, date].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <JobThumbnail job={job} />
      <View style={styles.text}>
        <Label numberOfLines={1} ellipsizeMode="middle">
          {outputName(job)}
        </Label>
        <View style={styles.line}>
          {facts.map((fact) => (
            <Label key={fact} variant="footnote" tone="secondary">
              {fact}
            </Label>
          ))}
        </View>
        <View style={styles.line}>
          <Label
            variant="footnote"
            tone={isGone || job.status === 'failed' ? 'danger' : 'accent'}
            numberOfLines={2}
            style={styles.shrink}
          >
            {status}
          </Label>
          <Label variant="footnote" tone="secondary">
            {date}
          </Label>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  shrink: { flexShrink: 1 },
});
