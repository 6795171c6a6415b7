import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useFieldFocus } from '@/hooks/use-field-focus';
import { MIN_TARGET, radii, spacing, typeRamp, useTheme } from '@/theme';

import { Label } from './Label';

export interface FieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'children'> {
  label: string;
  /** The label is above the box or beside it. A bare field is named and padded by what is around it. */
  layout?: 'stacked' | 'inline' | 'bare';
  /** A unit or an extension, shown after the text. */
  suffix?: string;
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
  trailing?: ReactNode;
  /** Shown beneath, and kept clear of the keyboard with the field. */
  children?: ReactNode;
}

/** A labelled text field with its error beneath, inside a Section. */
export function Field(props: FieldProps): ReactElement {
  const { label, layout = 'stacked', suffix, error, hint, trailing, children, ...input } = props;
  const { colors } = useTheme();
  const { isFocused, viewRef, onFocus, onBlur } = useFieldFocus();
  const edge = isFocused ? colors.accent : colors.fill;
  const note = error ?? hint;

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, styles[layout]]}>
      {layout === 'stacked' && <Label>{label}</Label>}
      <View style={styles.line}>
        {layout === 'inline' && <Label style={styles.beside}>{label}</Label>}
        <View style={[styles.box, { backgroundColor: colors.fill, borderColor: error ? colors.danger : edge }]}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            placeholderTextColor={colors.secondary}
            {...input}
            onFocus={onFocus}
            onBlur={(event) => {
              onBlur();
              input.onBlur?.(event);
            }}
            style={[styles.input, input.multiline && styles.lines, { color: colors.text }]}
          />
          {suffix ? (
            <Label tone="secondary" style={styles.suffix}>
              {suffix}
            </Label>
          ) : null}
        </View>
        {trailing}
      </View>
      {note ? (
        <Label role={error ? 'alert' : undefined} variant="footnote" tone={error ? 'danger' : 'secondary'}>
          {note}
        </Label>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  stacked: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  inline: { paddingVertical: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  bare: {},
  beside: { maxWidth: '40%', paddingRight: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radii.chip,
    borderCurve: 'continuous',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET,
    paddingHorizontal: spacing.md,
    // The box shows focus, in place of a browser's ring around the text alone.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: typeRamp.body.fontSize,
  },
  lines: { paddingVertical: spacing.md, textAlignVertical: 'top' },
  suffix: { paddingLeft: spacing.sm, paddingRight: spacing.md },
});
