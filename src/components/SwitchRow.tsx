import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';

import { useSingleTap } from '@/hooks/use-single-tap';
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
  const toggle = useSingleTap(() => onChange(!value));
  const absorb = useSingleTap();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={toggle}>
      <Row
        {...row}
        trailing={
          // On a phone the row takes every touch. A browser's switch takes its own click, which must stop here.
          <Pressable accessible={false} tabIndex={-1} onPress={absorb} style={styles.untouchable}>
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

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
