import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkReport, failedChecks, summarizeChecks } from '@/converter';
import { useAction } from '@/hooks/use-action';
import type { DeviceCheck } from '@/hooks/use-device-check';
import { isActive, useJobs } from '@/jobs';
import { showToast } from '@/stores/toast';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { describeDevice } from './describe-device';

export function CheckFooter({ check }: { check: DeviceCheck }): ReactElement {
  const { results, fraction, runningCheck } = check;
  const isConverting = useJobs(({ jobs }) => jobs.some(isActive));
  const copying = useAction();

  if (check.isRunning) {
    return (
      <>
        <Label aria-live="polite" variant="subhead" tone="secondary" numberOfLines={1}>
          {runningCheck ? `Checking: ${runningCheck}` : 'Finishing'}
        </Label>
        <ProgressBar label="Check progress" fraction={fraction} />
        <Button label="Cancel" variant="danger" onPress={check.cancel} />
      </>
    );
  }

  async function copyReport(): Promise<void> {
    if (!(await setStringAsync(checkReport(describeDevice(), results))))
      throw new Error('The clipboard refused the text');
    showToast('Report copied');
  }

  const hasResults = Object.keys(results).length > 0;
  const error = check.error ?? copying.error;
  return (
    <>
      {error && <Notice tone="danger" message={error} />}
      {hasResults && (
        <Notice tone={failedChecks(results).length > 0 ? 'danger' : 'info'} message={summarizeChecks(results)} />
      )}
      {isConverting && <Notice message="The check can start once your conversions have finished." />}
      <View style={styles.buttons}>
        <Button
          label={hasResults ? 'Run again' : 'Start check'}
          variant={hasResults ? 'secondary' : 'primary'}
          disabled={isConverting}
          onPress={check.start}
          style={styles.button}
        />
        {hasResults && <Button label="Copy report" onPress={() => copying.run(copyReport)} style={styles.button} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.sm }, button: { flex: 1 } });
