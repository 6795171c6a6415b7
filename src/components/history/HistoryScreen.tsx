import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/use-action';
import { isActive, useJobs } from '@/jobs';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { StatusView } from '../StatusView';
import { ClearPrompt } from './ClearPrompt';
import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactElement {
  const { jobs, storageFailed, remove, clear } = useJobs();
  const [isAsking, setAsking] = useState(false);
  const action = useAction();
  const clearButton = !jobs.every(isActive) && (
    <Button label="Clear all" variant="secondary" busy={action.busy} onPress={() => setAsking(true)} />
  );

  function confirmClear(): void {
    setAsking(false);
    action.run(clear);
  }

  return (
    <Screen title="History" action={clearButton} scroll={false}>
      {storageFailed && <Notice tone="warning" message="History can't be stored. Save the files you want to keep." />}
      {action.error && <Notice tone="danger" message={action.error} />}
      {isAsking && <ClearPrompt onKeep={() => setAsking(false)} onClear={confirmClear} />}
      {jobs.length > 0 ? (
        <HistoryList jobs={jobs} onDelete={(id) => action.run(() => remove(id))} />
      ) : (
        <StatusView icon="time-outline" title="No conversions yet." message="Files that you convert are listed here.">
          <Button label="Choose a file" variant="secondary" onPress={() => router.navigate('/')} />
        </StatusView>
      )}
    </Screen>
  );
}
