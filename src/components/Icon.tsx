import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_TINT, radii, tints, useTheme, type Colors, type Tint } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Colors;
}

/** Decoration: the control around it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'secondary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}

export function IconTile({ name, tint = 'teal', size = 30 }: Omit<IconProps, 'tone'> & { tint?: Tint }): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: tints[tint] }]}>
      <Ionicons name={name} size={Math.round(size * 0.58)} color={ON_TINT} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.thumb, borderCurve: 'continuous' },
});
