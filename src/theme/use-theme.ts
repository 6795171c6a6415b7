import { useColorScheme } from 'react-native';

import { palettes, type Colors } from './colors';

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? palettes.dark : palettes.light, isDark };
}
