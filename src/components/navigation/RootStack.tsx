import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLaunch } from '@/hooks/use-launch';
import { closeDrafts } from '@/jobs';
import { useTheme } from '@/theme';

import { BrowserStyles } from '../BrowserStyles';
import { StatusView } from '../StatusView';
import { TapGuard } from '../TapGuard';
import { Toast } from '../Toast';
import { BackButton, DoneButton } from './HeaderButtons';

export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme();
  const launchState = useLaunch();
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
      <TapGuard>
        <StatusBar style="auto" />
        <BrowserStyles />
        {launchState === 'openElsewhere' && (
          <StatusView
            icon="browsers-outline"
            title="Open in another tab"
            message="Go on in that tab, or close it and the app will open here."
          />
        )}
        {launchState === 'ready' && (
          <ThemeProvider value={theme}>
            <Stack
              screenOptions={{
                // On iOS 26 a swipe anywhere goes back, which would take drags from handles and sliders.
                fullScreenGestureEnabled: false,
                headerLeft: Platform.OS === 'web' ? () => <BackButton /> : undefined,
                headerBackButtonDisplayMode: 'minimal',
                headerShadowVisible: false,
                headerStyle: { backgroundColor: colors.page },
                headerTintColor: colors.accent,
                headerTitleAlign: 'center',
                headerTitleStyle: {
                  color: colors.text,
                  fontWeight: '600',
                  ...Platform.select({ web: { fontFamily: 'System' } }),
                },
              }}
            >
              {/* With the tabs in front, no screen of a draft is left to go back to. */}
              <Stack.Screen
                name="(tabs)"
                listeners={{ focus: closeDrafts }}
                options={{ headerShown: false, title: 'Home' }}
              />
              <Stack.Screen name="editor" options={{ title: 'Editor' }} />
              <Stack.Screen name="output" options={{ title: 'Output settings' }} />
              <Stack.Screen name="progress" options={{ title: 'Progress' }} />
              <Stack.Screen name="result" options={{ title: 'Result', headerRight: () => <DoneButton /> }} />
              <Stack.Screen name="batch-output" options={{ title: 'Output settings' }} />
              <Stack.Screen name="batch" options={{ title: 'Batch', headerRight: () => <DoneButton /> }} />
              <Stack.Screen name="device-check" options={{ title: 'Check this device' }} />
            </Stack>
            <Toast />
          </ThemeProvider>
        )}
      </TapGuard>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
