import type { ReactElement } from 'react';

import { useSaveAll } from '@/hooks/batch/use-save-all';
import type { Job } from '@/jobs';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { PhotoAccessNotice } from '../PhotoAccessNotice';

export function SaveAll({ jobs }: { jobs: Job[] }): ReactElement {
  const { busy, error, photosDenied, save, share } = useSaveAll(jobs);
  return (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      {photosDenied && <PhotoAccessNotice message="To save there, allow this app to add to Photos." />}
      <ButtonRow>
        {share && <Button label="Share all" icon="share-outline" variant="secondary" disabled={busy} onPress={share} />}
        <Button label="Save all" icon="download-outline" busy={busy} onPress={save} />
      </ButtonRow>
    </>
  );
}
