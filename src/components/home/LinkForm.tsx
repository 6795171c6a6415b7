import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinkImport } from '@/hooks/use-link-import';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/units';

import { Button } from '../Button';
import { Field } from '../Field';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';

export function LinkForm({ onClose }: { onClose: () => void }): ReactElement {
  const [text, setText] = useState('');
  const { progress, error, start, cancel, dismissError } = useLinkImport(onClose);
  const submit = (): void => void start(text);
  return (
    <>
      <Label role="heading" variant="title" style={styles.inset}>
        Import from a link
      </Label>
      <Field
        label="Link address"
        placeholder="https://"
        inputMode="url"
        value={text}
        readOnly={Boolean(progress)}
        error={error}
        hint="A direct link to a photo, video or audio file of up to 150 MB."
        onChangeText={(typed) => {
          setText(typed);
          dismissError();
        }}
        onSubmitEditing={submit}
      />
      <View style={styles.inset}>
        {progress ? (
          <>
            <ProgressBar label="Download" fraction={progress.receivedBytes / (progress.totalBytes ?? Infinity)} />
            <Label tone="secondary">
              {formatBytes(progress.receivedBytes)}
              {progress.totalBytes ? ` of ${formatBytes(progress.totalBytes)}` : ' so far'}
            </Label>
          </>
        ) : (
          <Button label="Download" onPress={submit} />
        )}
        <Button label="Cancel" variant="secondary" onPress={progress ? cancel : onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ inset: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs } });
