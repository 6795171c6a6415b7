import { Text } from '@expo/ui';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { typeRamp, useTheme } from '@/theme';

const ROLES = {
  label: { tone: 'text', fontSize: typeRamp.body.fontSize, fontWeight: '400' },
  action: { tone: 'accent', fontSize: typeRamp.body.fontSize, fontWeight: '400' },
  value: { tone: 'secondary', fontSize: typeRamp.body.fontSize, fontWeight: '400' },
  heading: { tone: 'secondary', fontSize: typeRamp.subhead.fontSize, fontWeight: '600' },
  note: { tone: 'secondary', fontSize: typeRamp.footnote.fontSize, fontWeight: '400' },
} as const;

/** Text inside the native form. On iOS the form sets the type, so that it follows the system's text size. */
export function FormText({ as, children }: { as: keyof typeof ROLES; children: string }): ReactElement {
  const { colors } = useTheme();
  const { tone, ...font } = ROLES[as];
  return <Text textStyle={{ color: colors[tone], ...(Platform.OS !== 'ios' && font) }}>{children}</Text>;
}
