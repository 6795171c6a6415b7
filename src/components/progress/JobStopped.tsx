import type { ReactElement } from 'react';

import type { ConversionJob } from '@/converter';
import { useConvertAgain } from '@/hooks/use-convert-again';
import { outputName, retryJob } from '@/jobs';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { StatusView } from '../StatusView';

/** A job that failed or was cancelled. Without its source there is nothing to retry, so it asks for the file. */
export function JobStopped({ job }: { job: ConversionJob }): ReactElement {
  const again = useConvertAgain(job);
  const footer = (
    <>
      {again.error && <Notice tone="danger" message={again.error} />}
      {again.needsFile ? (
        <Button label="Pick the file again" busy={again.busy} onPress={again.open} />
      ) : (
        <>
          <Button label="Retry" icon="refresh" onPress={() => retryJob(job.id)} />
          <Button label="Change settings" variant="secondary" busy={again.busy} onPress={again.open} />
        </>
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      {job.status === 'failed' ? (
        <StatusView
          icon="alert-circle"
          tone="danger"
          title={job.error ?? 'Failed'}
          message={`${outputName(job)} wasn't made.`}
        />
      ) : (
        <StatusView icon="stop-circle" title="Cancelled" message={`${outputName(job)} wasn't made.`} />
      )}
    </Screen>
  );
}
