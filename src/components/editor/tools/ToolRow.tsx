import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Framing } from '@/hooks/editor/use-framing';
import { MIN_TARGET, radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../../Icon';
import { Label } from '../../Label';
import { Touchable } from '../../Touchable';

/** One line of controls, which scrolls sideways where they don't fit. */
export function ToolRow({ inset = spacing.xs, children }: { inset?: number; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

interface ToolProps {
  /** A line break in it is kept on screen. */
  label: string;
  icon: IconName;
  /** Spoken after the label. */
  value?: string;
  /** A button that is on has its panel open. */
  role?: 'button' | 'switch' | 'radio';
  isOn?: boolean;
  /** Marks a tool whose setting is in use. */
  isUsed?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

export function Tool({
  label,
  icon,
  value,
  role = 'button',
  isOn,
  isUsed,
  repeatable,
  onPress,
}: ToolProps): ReactElement {
  const { colors } = useTheme();
  const isFilled = isOn && role !== 'button';
  return (
    <Touchable
      role={role}
      aria-label={[label.replace('\n', ' '), value].filter(Boolean).join(', ')}
      {...(role === 'button' ? { 'aria-expanded': isOn } : { 'aria-checked': isOn })}
      repeatable={repeatable}
      onPress={() => onPress()}
      style={styles.tool}
    >
      <View style={[styles.pill, isOn && { backgroundColor: isFilled ? colors.accent : colors.accentSoft }]}>
        <Icon name={icon} size={20} tone={isFilled ? 'onAccent' : isOn ? 'accent' : 'text'} />
        {isUsed && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
      </View>
      <Label variant="caption" tone={isOn ? 'accent' : 'secondary'} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

export const RotateTool = ({ framing: { rotation, rotate } }: { framing: Framing }): ReactElement => (
  <Tool label="Rotate" icon="refresh" value={`${rotation}°`} isUsed={rotation !== 0} repeatable onPress={rotate} />
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  row: { flexGrow: 1, justifyContent: 'center' },
  tool: { flexGrow: 1, minWidth: MIN_TARGET, maxWidth: 96, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
  pill: { width: MIN_TARGET, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  dot: { position: 'absolute', top: 3, right: 4, width: 6, height: 6, borderRadius: radii.round },
  label: { textAlign: 'center', lineHeight: 13, paddingHorizontal: 2 },
});
