import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, radii, spacing, useTheme } from '@/theme';

import { TapShield } from '../TapShield';
import { LinkForm } from './LinkForm';

// The field is at the top of a tall sheet, where no keyboard reaches.
const TALL = ['90%'];

// On an iPhone a Modal is portrait-only unless told otherwise.
const ANY_WAY_UP: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

// The library presents the sheet, its ground and its handle to screen readers as sliders. Cancel is their way out.
const UNSPOKEN = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} {...UNSPOKEN} appearsOnIndex={0} disappearsOnIndex={-1} />
);

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.ground, { backgroundColor: colors.card }]} />;
}

function Grabber(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.grabArea}>
      <View style={[styles.grabber, { backgroundColor: colors.separator }]} />
    </View>
  );
}

/** The Modal lifts the sheet above the tab bar; closing it cancels a running download. */
export function LinkSheet({ onClose }: { onClose: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent supportedOrientations={ANY_WAY_UP} aria-label="Import from a link" onRequestClose={onClose}>
      {/* Takes a browser's first focus. Given to the rising sheet, it would scroll the sheet out of place. */}
      <GestureHandlerRootView tabIndex={-1} style={styles.fill}>
        <BottomSheet
          snapPoints={TALL}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableContentPanningGesture={false}
          {...UNSPOKEN}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Ground}
          handleComponent={Grabber}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}>
              <LinkForm onClose={onClose} />
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ground: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, pointerEvents: 'none' },
  grabArea: { alignItems: 'center', paddingVertical: spacing.md },
  grabber: { width: 36, height: 5, borderRadius: radii.round },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
