import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useAction } from '@/hooks/use-action';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Notice } from './Notice';

/** Once access is denied, the system doesn't ask again: only its Settings can change it. */
export function PhotoAccessNotice({ message }: { message: string }): ReactElement {
  const { error, run } = useAction();
  return (
    <View style={styles.group}>
      <Notice tone="warning" message={error ?? message} />
      <Button label="Open Settings" variant="secondary" onPress={() => run(() => Linking.openSettings())} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
