import type { ReactElement } from 'react';

import { retryMayHelp } from '@/converter';
import { fixLabel } from '@/forms';
import { useConvertAgain } from '@/hooks/use-convert-again';
import { outputName, retryJob, type Job } from '@/jobs';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { StatusView } from '../StatusView';
import { CopyDetails } from './CopyDetails';

/** A job that failed or was cancelled. Without its source there is nothing to retry, so it asks for the file. */
export function JobStopped({ job }: { job: Job }): ReactElement {
  const again = useConvertAgain(job);
  const fix = job.failure?.fix;
  const retryLeads = !job.failure || retryMayHelp(job.failure.code);
  const message = `${outputName(job)} wasn't made.`;

  const retry = (
    <Button
      key="retry"
      label="Retry"
      icon="refresh"
      variant={retryLeads ? 'primary' : 'secondary'}
      onPress={() => retryJob(job.id)}
    />
  );
  const changeSettings = (
    <Button
      key="change"
      label="Change settings"
      variant={retryLeads ? 'secondary' : 'primary'}
      busy={again.busy}
      onPress={again.open}
    />
  );
  const footer = (
    <>
      {again.error && <Notice tone="danger" message={again.error} />}
      {!again.error && again.askFor && <Notice message={again.askFor} />}
      {again.needsFile ? (
        <Button label="Pick the file again" busy={again.busy} onPress={again.open} />
      ) : (
        <ButtonRow>{retryLeads ? [retry, changeSettings] : [changeSettings, retry]}</ButtonRow>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      {job.status === 'failed' ? (
        <StatusView icon="alert-circle" tone="danger" title={job.error ?? 'Failed'} message={message}>
          {fix && (
            <Button
              label={fixLabel(fix)}
              icon="color-wand-outline"
              variant="secondary"
              onPress={() => again.open(fix)}
            />
          )}
          <CopyDetails job={job} />
        </StatusView>
      ) : (
        <StatusView icon="stop-circle" title="Cancelled" message={message} />
      )}
    </Screen>
  );
}
