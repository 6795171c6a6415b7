import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { formatOf } from '@/converter';
import { useAction } from '@/hooks/use-action';
import type { ConvertAgain } from '@/hooks/use-convert-again';
import type { Job } from '@/jobs';
import { photoSaverFor } from '@/platform/photos';
import { SHARE_LABEL, shareFile } from '@/platform/share';
import type { PhotoSaver } from '@/platform/types';
import { showToast } from '@/stores/toast';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { FooterNote, HistoryNote } from '../FooterNote';
import { Notice } from '../Notice';
import { PhotoAccessNotice } from '../PhotoAccessNotice';

interface ResultActionsProps {
  job: Job;
  path: string;
  again: ConvertAgain;
}

export function ResultActions({ job, path, again }: ResultActionsProps): ReactElement {
  const format = formatOf(job.output.format);
  const photoSaver = photoSaverFor(format);
  const sharing = useAction();
  const saving = useAction();
  const [isDenied, setDenied] = useState(false);
  const error = sharing.error ?? saving.error ?? again.error;

  async function share(): Promise<void> {
    await shareFile(path, format.mimeType);
    // A phone's share sheet doesn't tell whether anything was done in it.
    if (Platform.OS === 'web') showToast('File saved');
  }

  async function saveToPhotos(save: PhotoSaver): Promise<void> {
    setDenied(false);
    if ((await save(path)) === 'saved') showToast('Saved to Photos');
    else setDenied(true);
  }

  const shareButton = (
    <Button label={SHARE_LABEL} icon="share-outline" busy={sharing.busy} onPress={() => sharing.run(share)} />
  );
  return (
    <>
      {error && <Notice tone="danger" message={error} />}
      {isDenied && <PhotoAccessNotice message="To save here, allow this app to add to Photos." />}
      {again.askFor ? <FooterNote>{again.askFor}</FooterNote> : <HistoryNote />}
      <ButtonRow>
        <Button label="Convert again" variant="secondary" busy={again.busy} onPress={again.open} />
        {photoSaver ? (
          <Button
            label="Save to Photos"
            variant="secondary"
            busy={saving.busy}
            onPress={() => saving.run(() => saveToPhotos(photoSaver))}
          />
        ) : (
          shareButton
        )}
      </ButtonRow>
      {photoSaver && shareButton}
    </>
  );
}
