import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET, type Colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  tone?: keyof Colors;
  disabled?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, tone = 'accent', onPress, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable {...rest} aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
});
