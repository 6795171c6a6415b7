import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typeRamp, useTheme, type Colors, type TypeVariant } from '@/theme';

interface LabelProps extends TextProps {
  variant?: TypeVariant;
  tone?: keyof Colors;
}

export function Label({ variant = 'body', tone = 'text', style, ...rest }: LabelProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...rest} style={[typeRamp[variant], styles.breakable, { color: colors[tone] }, style]} />;
}

// Lets a browser break a long file name, as phones do, instead of pushing its neighbours off the screen.
const styles = StyleSheet.create({ breakable: { minWidth: 0, maxWidth: '100%' } });
