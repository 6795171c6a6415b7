import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { failure, type ConversionJob } from '@/converter';
import { useAction } from '@/hooks/use-action';
import { showToast } from '@/stores/toast';

import { Button } from '../Button';
import { Notice } from '../Notice';

/** For a bug report. Each fact is picked by name, so that no file name or tag can come along. */
function detailsOf({ source, edit, recipe, failure: cause }: ConversionJob): string {
  const { kind, format, sizeBytes, width, height, durationMs, frameRate } = source;
  return [
    `Media Converter ${Constants.expoConfig?.version} on ${Platform.OS}`,
    `Failure: ${cause?.code}`,
    `Source: ${JSON.stringify({ kind, format, sizeBytes, width, height, durationMs, frameRate })}`,
    `Edit: ${JSON.stringify(edit)}`,
    `Settings: ${JSON.stringify({ ...recipe, tags: undefined })}`,
    cause?.detail,
  ].join('\n');
}

export function CopyDetails({ job }: { job: ConversionJob }): ReactElement {
  const { error, run } = useAction();

  async function copy(): Promise<void> {
    if (!(await setStringAsync(detailsOf(job)))) throw failure('unexpected');
    showToast('Details copied');
  }

  return (
    <>
      <Button label="Copy details" icon="copy-outline" variant="secondary" onPress={() => run(copy)} />
      {error && <Notice tone="danger" message={error} />}
    </>
  );
}
