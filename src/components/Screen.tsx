import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedFieldContext, RevealContext, useFieldInView } from '@/hooks/use-field-in-view';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from '@/theme';

import { Label } from './Label';

interface ScreenProps {
  /** The large title of a tab. Stack screens have theirs in the navigation bar. */
  title?: string;
  /** Sits beside the large title. */
  action?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** Off for a child that scrolls by itself. */
  scroll?: boolean;
  /** The children get the whole width, with no padding or gaps. */
  wide?: boolean;
  children: ReactNode;
}

export function Screen({ title, action, footer, scroll = true, wide, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const { scrollRef, contentRef, scrollProps, setField, reveal } = useFieldInView();
  const frame = {
    backgroundColor: colors.page,
    paddingTop: title ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const column = !wide && [styles.column, title ? styles.tab : styles.stacked];
  const content = (
    <>
      {title ? (
        <View style={styles.heading}>
          <Label role="heading" variant="largeTitle" style={styles.fill}>
            {title}
          </Label>
          {action}
        </View>
      ) : null}
      {children}
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={[styles.fill, frame]}>
      {scroll ? (
        <ScrollView
          {...scrollProps}
          ref={scrollRef}
          contentInsetAdjustmentBehavior="automatic"
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
          contentContainerStyle={styles.grow}
        >
          <View ref={contentRef} collapsable={false} style={[column, styles.grow, !wide && styles.scrolled]}>
            <FocusedFieldContext value={setField}>
              <RevealContext value={reveal}>{content}</RevealContext>
            </FocusedFieldContext>
          </View>
          {!footer && Platform.OS === 'android' && <View style={{ height: insets.bottom }} />}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{content}</View>
      )}
      {footer ? (
        <View style={[styles.bar, { borderColor: colors.separator, paddingBottom: insets.bottom }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: spacing.lg },
  tab: { gap: spacing.xl, paddingTop: spacing.lg },
  stacked: { gap: spacing.md, paddingTop: spacing.xs },
  scrolled: { paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.lg },
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
