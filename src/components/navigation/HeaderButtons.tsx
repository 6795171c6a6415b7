import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MIN_TARGET, spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Touchable } from '../Touchable';

/** For browsers, where the stack's own arrow is under 44 points. */
export const BackButton = (): ReactElement => <IconButton icon="chevron-back" label="Back" onPress={router.back} />;

interface HeaderButtonProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export const HeaderButton = ({ label, disabled, onPress }: HeaderButtonProps): ReactElement => (
  <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
    <Label variant="headline" tone="accent">
      {label}
    </Label>
  </Touchable>
);

export const DoneButton = (): ReactElement => <HeaderButton label="Done" onPress={() => router.dismissTo('/')} />;

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: Platform.OS === 'web' ? spacing.lg : spacing.sm,
  },
});
