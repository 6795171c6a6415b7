import { createContext, use } from 'react';
import { Appearance } from 'react-native';
import { create } from 'zustand';

import { palettes, type Colors } from './colors';

// One subscription for the app. With useColorScheme in a browser, a change that comes as a view mounts is missed.
const useIsDark = create<boolean>(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === 'dark'));

/** For what lies over a picture. */
export const AlwaysDarkContext = createContext(false);

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isSystemDark = useIsDark();
  const isDark = use(AlwaysDarkContext) || isSystemDark;
  return { colors: isDark ? palettes.dark : palettes.light, isDark };
}
