import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLaunch } from '@/hooks/use-launch';
import { useTheme } from '@/theme';

export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme();
  const isReady = useLaunch();
  const base = isDark ? DarkTheme : DefaultTheme;
  const theme: Theme = {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.separator,
    },
  };

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.page }]}>
      <StatusBar style="auto" />
      {isReady && (
        <ThemeProvider value={theme}>
          <Stack
            screenOptions={{
              headerBackButtonDisplayMode: 'minimal',
              headerShadowVisible: false,
              headerStyle: { backgroundColor: colors.page },
              headerTintColor: colors.accent,
              headerTitleAlign: 'center',
              headerTitleStyle: { color: colors.text, fontWeight: '600' },
            }}
          >
            <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Home' }} />
            <Stack.Screen name="editor" options={{ title: 'Editor' }} />
            <Stack.Screen name="output" options={{ title: 'Output settings' }} />
            <Stack.Screen name="progress" options={{ title: 'Progress' }} />
            <Stack.Screen name="result" options={{ title: 'Result' }} />
          </Stack>
        </ThemeProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
