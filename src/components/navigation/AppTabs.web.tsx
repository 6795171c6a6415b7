import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { typeRamp, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { TABS } from './tabs';

/** In a browser, native tabs draw a pill over the title, so it gets a bottom bar. */
export function AppTabs(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typeRamp.caption, fontFamily: 'System', fontWeight: '500' },
        tabBarStyle: { height: 58 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? 'accent' : 'secondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
