import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET, spacing, type Colors } from '@/theme';

import { Label } from './Label';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  /** The accessible name, where the label leans on the row around it. */
  name?: string;
  tone?: keyof Colors;
  onPress: () => void;
}

/** An action at the end of a row. */
export function TextButton({ label, name = label, tone = 'accent', onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={name} onPress={onPress} style={styles.button}>
      <Label variant="headline" tone={tone}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TARGET, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
