import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatOf, type ConversionJob } from '@/converter';
import { useAction } from '@/hooks/use-action';
import { useConvertAgain } from '@/hooks/use-convert-again';
import { photoSaverFor } from '@/platform/photos';
import { SHARE_LABEL, shareFile } from '@/platform/share';
import { useSettings } from '@/stores/settings';

import { Button } from '../Button';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { OutputName } from './OutputName';
import { OutputPreview } from './OutputPreview';
import { SaveToPhotos } from './SaveToPhotos';
import { SizeComparison } from './SizeComparison';

export function JobResult({ job, path }: { job: ConversionJob; path: string }): ReactElement {
  const format = formatOf(job.output.format);
  const saveToPhotos = photoSaverFor(format);
  const keepHistory = useSettings((settings) => settings.keepHistory);
  const share = useAction();
  const again = useConvertAgain(job);
  const error = share.error ?? again.error;

  const footer = (
    <>
      {error && <Notice tone="danger" message={error} />}
      {!keepHistory && (
        <Label variant="footnote" tone="secondary" style={styles.note}>
          History is off: this file is cleared at the next launch.
        </Label>
      )}
      <Button
        label={SHARE_LABEL}
        icon="share-outline"
        busy={share.busy}
        onPress={() => share.run(() => shareFile(path, format.mimeType))}
      />
      <Button label="Convert again" variant="secondary" busy={again.busy} onPress={again.open} />
      {again.needsFile && (
        <Label variant="footnote" tone="secondary" style={styles.note}>
          Converting again asks for the original file.
        </Label>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <OutputPreview path={path} kind={format.kind} />
      <OutputName job={job} />
      <SizeComparison job={job} />
      {saveToPhotos && <SaveToPhotos save={() => saveToPhotos(path)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
