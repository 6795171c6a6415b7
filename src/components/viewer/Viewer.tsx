import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlwaysDarkContext, MIN_TARGET, palettes, spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { TapShield } from '../TapShield';

interface ViewerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The whole screen for a picture, black in both schemes. */
export function Viewer({ title, onClose, children }: ViewerProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={`Viewer, ${title}`}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.window}>
        <AlwaysDarkContext value={true}>
          <View
            style={[
              styles.fill,
              { paddingTop: top, paddingRight: right, paddingBottom: Math.max(bottom, spacing.sm), paddingLeft: left },
            ]}
          >
            <View style={styles.bar}>
              <IconButton icon="close" label="Close" tone="text" onPress={onClose} />
              <Label variant="headline" numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
                {title}
              </Label>
            </View>
            {children}
          </View>
        </AlwaysDarkContext>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', backgroundColor: palettes.dark.page },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1, textAlign: 'center', marginRight: MIN_TARGET },
});
