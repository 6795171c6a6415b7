import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme';

import { TABS } from './tabs';

export function AppTabs(): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeTabs
      tintColor={colors.accent}
      indicatorColor={colors.accentSoft}
      backgroundColor={Platform.OS === 'android' ? colors.card : undefined}
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, title, icon, symbol }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon sf={symbol} src={<NativeTabs.Trigger.VectorIcon family={Ionicons} name={icon} />} />
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
