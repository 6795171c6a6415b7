import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Label } from './Label';

interface SectionProps {
  title?: string;
  /** A note under the card. */
  footer?: string;
  children: ReactNode;
}

/** A grouped card with a hairline between its children. */
export function Section({ title, footer, children }: SectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title ? (
        <Label role="heading" aria-level={2} variant="subhead" tone="secondary" style={[styles.inset, styles.title]}>
          {title}
        </Label>
      ) : null}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {Children.toArray(children).map((child, index) => (
          <View key={isValidElement(child) ? child.key : index}>
            {index > 0 && <View style={[styles.hairline, { backgroundColor: colors.separator }]} />}
            {child}
          </View>
        ))}
      </View>
      {footer ? (
        <Label variant="footnote" tone="secondary" style={styles.inset}>
          {footer}
        </Label>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
  title: { fontWeight: '600' },
  card: { borderRadius: radii.card, borderCurve: 'continuous', overflow: 'hidden' },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: spacing.lg },
});
