import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MIN_TARGET, spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Touchable } from '../Touchable';

/** For browsers, where the stack's own arrow is under 44 points. */
export const BackButton = (): ReactElement => <IconButton icon="chevron-back" label="Back" onPress={router.back} />;

export const DoneButton = (): ReactElement => (
  <Touchable aria-label="Done" onPress={() => router.dismissTo('/')} style={styles.done}>
    <Label variant="headline" tone="accent">
      Done
    </Label>
  </Touchable>
);

const styles = StyleSheet.create({
  done: {
    minHeight: MIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: Platform.OS === 'web' ? spacing.lg : spacing.sm,
  },
});
