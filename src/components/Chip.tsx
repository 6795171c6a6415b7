import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET, radii, spacing, useTheme } from '@/theme';

import { Label } from './Label';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A second line. */
  detail?: string;
  /** The accessible name, where the two lines read as one. */
  name?: string;
  checked: boolean;
  /** For a choice within a choice: it is tinted when checked, not filled. */
  minor?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const PAINTS = {
  plain: { ground: 'fill', ink: 'text', detailInk: 'secondary', edge: 'fill' },
  filled: { ground: 'accent', ink: 'onAccent', detailInk: 'onAccent', edge: 'accent' },
  outlined: { ground: 'card', ink: 'text', detailInk: 'secondary', edge: 'separator' },
  tinted: { ground: 'accentSoft', ink: 'accent', detailInk: 'accent', edge: 'accent' },
} as const;

export function Chip({ label, detail, name, checked, minor, onPress, style }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const [off, on] = minor ? [PAINTS.outlined, PAINTS.tinted] : [PAINTS.plain, PAINTS.filled];
  const { ground, ink, detailInk, edge } = checked ? on : off;
  return (
    <Touchable
      role="radio"
      aria-label={name ?? (detail ? `${label}, ${detail}` : label)}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[ground], borderColor: colors[edge] }, style]}
    >
      <Label variant={minor ? 'footnote' : 'subhead'} tone={ink} style={[styles.text, styles.strong]}>
        {label}
      </Label>
      {detail ? (
        <Label variant="footnote" tone={detailInk} style={styles.text}>
          {detail}
        </Label>
      ) : null}
    </Touchable>
  );
}

/** Chips that fill their lines, of which one is checked. */
export const ChipGroup = ({ label, children }: { label: string; children: ReactNode }): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderCurve: 'continuous',
  },
  text: { textAlign: 'center' },
  strong: { fontWeight: '600' },
});
