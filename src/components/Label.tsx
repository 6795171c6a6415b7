import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typeRamp, useTheme, type Colors, type TypeVariant } from '@/theme';

interface LabelProps extends TextProps {
  variant?: TypeVariant;
  tone?: keyof Colors;
}

export function Label({ variant = 'body', tone = 'text', style, ...rest }: LabelProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...rest} style={[typeRamp[variant], { color: colors[tone] }, style]} />;
}
