import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedFieldContext, useFieldInView } from '@/hooks/use-field-in-view';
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
  children: ReactNode;
}

export function Screen({ title, action, footer, scroll = true, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const { scrollRef, contentRef, scrollProps, setField } = useFieldInView();
  const frame = {
    backgroundColor: colors.page,
    paddingTop: title ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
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
          <View ref={contentRef} collapsable={false} style={[styles.column, styles.content, styles.scrolled]}>
            <FocusedFieldContext value={setField}>{content}</FocusedFieldContext>
          </View>
          {!footer && Platform.OS === 'android' && <View style={{ height: insets.bottom }} />}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.content, styles.fill]}>{content}</View>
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
  content: { gap: spacing.xl, paddingTop: spacing.lg },
  scrolled: { flexGrow: 1, paddingBottom: spacing.xl },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.lg },
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
