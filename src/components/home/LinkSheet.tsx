import BottomSheet, { BottomSheetBackdrop, BottomSheetView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing, useTheme } from '@/theme';

import { LinkForm } from './LinkForm';

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/** The Modal lifts the sheet above the tab bar; closing it cancels a running download. */
export function LinkSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent aria-label="Import from a link" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GestureHandlerRootView style={styles.fill}>
          <BottomSheet
            enablePanDownToClose
            enableContentPanningGesture={false}
            accessible={false}
            onClose={onClose}
            backdropComponent={Backdrop}
            backgroundStyle={{ backgroundColor: colors.page }}
            handleIndicatorStyle={{ backgroundColor: colors.secondary }}
          >
            <BottomSheetView>
              <View style={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}>
                <LinkForm onClose={onClose} />
              </View>
            </BottomSheetView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.md, padding: spacing.lg },
});
