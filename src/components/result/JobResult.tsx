import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatOf, listedUnder, type ConversionJob } from '@/converter';
import { useAction } from '@/hooks/use-action';
import { useConvertAgain } from '@/hooks/use-convert-again';
import { photoSaverFor } from '@/platform/photos';
import { SHARE_LABEL, shareFile } from '@/platform/share';
import { useSettings } from '@/stores/settings';

import { Button } from '../Button';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Section } from '../Section';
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
  const [newName, setNewName] = useState<string>();

  const footer = (
    <>
      {share.error && <Notice tone="danger" message={share.error} />}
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
    </>
  );

  return (
    // The footer makes way for the keyboard, and can't share the file under a name that is half typed.
    <Screen footer={newName === undefined && footer}>
      <OutputPreview path={path} kind={listedUnder(format)} />
      <SizeComparison job={job} />
      <OutputName job={job} draft={newName} setDraft={setNewName} />
      {saveToPhotos && <SaveToPhotos save={() => saveToPhotos(path)} />}
      <Section footer={again.needsFile ? 'Converting again asks for the original file.' : undefined}>
        <Row label="Convert again" icon="repeat" tint="purple" disabled={again.busy} onPress={again.open} />
      </Section>
      {again.error && <Notice tone="danger" message={again.error} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
