import type { ReactElement } from 'react';
import { Platform, Pressable, Switch } from 'react-native';

import { ON_TINT, useTheme } from '@/theme';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'tint'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

// react-native-web colours the thumb of a switch that is on through a prop of its own.
const THUMB = Platform.select({
  web: { thumbColor: ON_TINT, activeThumbColor: ON_TINT },
  android: { thumbColor: ON_TINT },
});

/** The whole row is the target, since the switch alone is under 44 points high. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <Row
        {...row}
        trailing={
          // The inner Pressable keeps a click on the switch from also reaching the row.
          <Pressable accessible={false} tabIndex={-1}>
            <Switch
              {...THUMB}
              aria-label={row.label}
              value={value}
              onValueChange={onChange}
              trackColor={{ true: colors.accent, false: colors.separator }}
            />
          </Pressable>
        }
      />
    </Pressable>
  );
}
