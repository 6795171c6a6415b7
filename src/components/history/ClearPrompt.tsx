import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../Button';
import { Row } from '../Row';
import { Section } from '../Section';

/** Asked in place, because a browser has no system alert for it. */
export function ClearPrompt({ onKeep, onClear }: { onKeep: () => void; onClear: () => void }): ReactElement {
  return (
    <Section>
      <Row label="Delete all converted files?" detail="Originals and copies that you saved are not touched." />
      <View style={styles.buttons}>
        <Button label="Keep" variant="secondary" onPress={onKeep} style={styles.grow} />
        <Button label="Delete all" variant="danger" onPress={onClear} style={styles.grow} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  grow: { flex: 1 },
});
