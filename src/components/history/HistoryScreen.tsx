import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/use-action';
import { clearHistory, deleteJobs, historyOf, isActive, useJobs } from '@/jobs';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { StatusView } from '../StatusView';
import { ClearPrompt } from './ClearPrompt';
import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactElement {
  const { jobs, batches, storageFailed } = useJobs();
  const items = historyOf({ jobs, batches });
  const canClear = items.some((item) => !item.jobs.some(isActive));
  const [isAsking, setAsking] = useState(false);
  if (isAsking && !canClear) setAsking(false);
  const action = useAction();
  const clearButton = canClear && (
    <Button label="Clear all" variant="secondary" busy={action.busy} onPress={() => setAsking(true)} />
  );

  function confirmClear(): void {
    setAsking(false);
    action.run(clearHistory);
  }

  return (
    <Screen title="History" action={clearButton} scroll={false}>
      {storageFailed && <Notice tone="warning" message="History can't be stored. Save the files you want to keep." />}
      {action.error && <Notice tone="danger" message={action.error} />}
      {isAsking && <ClearPrompt onKeep={() => setAsking(false)} onClear={confirmClear} />}
      {jobs.length > 0 ? (
        <HistoryList items={items} onDelete={(item) => action.run(() => deleteJobs(item.jobs.map(({ id }) => id)))} />
      ) : (
        <StatusView icon="time-outline" title="No conversions yet." message="Files that you convert are listed here.">
          <Button label="Choose a file" variant="secondary" onPress={() => router.navigate('/')} />
        </StatusView>
      )}
    </Screen>
  );
}
