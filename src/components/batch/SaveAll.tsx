import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSaveAll } from '@/hooks/batch/use-save-all';
import type { Job } from '@/jobs';
import { useSettings } from '@/stores/settings';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { PhotoAccessNotice } from '../PhotoAccessNotice';

export function SaveAll({ jobs }: { jobs: Job[] }): ReactElement {
  const { busy, error, photosDenied, save, share } = useSaveAll(jobs);
  const keepHistory = useSettings((settings) => settings.keepHistory);
  return (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      {photosDenied && <PhotoAccessNotice message="To save there, allow this app to add to Photos." />}
      <View style={styles.buttons}>
        {share && (
          <Button
            label="Share all"
            icon="share-outline"
            variant="secondary"
            disabled={busy}
            onPress={share}
            style={styles.grow}
          />
        )}
        <Button label="Save all" icon="download-outline" busy={busy} onPress={save} style={styles.grow} />
      </View>
      {!keepHistory && (
        <Label variant="footnote" tone="secondary" style={styles.note}>
          History is off: save the files that you want to keep.
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  grow: { flex: 1 },
  note: { textAlign: 'center' },
});
