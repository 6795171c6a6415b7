import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { End } from '@/hooks/editor/span';
import { formatTime } from '@/hooks/editor/time-text';
import type { Timeline } from '@/hooks/editor/use-timeline';
import { useFieldFocus } from '@/hooks/use-field-focus';
import { MIN_TARGET, radii, spacing, typeRamp, useTheme } from '@/theme';

import { IconButton } from '../../IconButton';
import { Label } from '../../Label';

const LABELS: Record<End, string> = { start: 'Start', end: 'End' };

/** One end of the trim, to be typed or taken from the playhead. */
export function TimeField({ end, timeline }: { end: End; timeline: Timeline }): ReactElement {
  const { colors } = useTheme();
  const { trim } = timeline;
  const { isFocused, viewRef, onFocus, onBlur } = useFieldFocus();
  const isInvalid = trim.problem?.end === end;
  const edge = isInvalid ? colors.danger : isFocused ? colors.accent : colors.card;
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <TextInput
        aria-label={`${LABELS[end]} time`}
        aria-invalid={isInvalid}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        selectTextOnFocus
        value={trim.typed[end] ?? formatTime(trim.span[end])}
        onChangeText={(text) => trim.type(end, text)}
        onFocus={onFocus}
        onBlur={() => {
          onBlur();
          trim.finishTyping();
        }}
        style={[styles.input, { color: colors.text, backgroundColor: colors.card, borderColor: edge }]}
      />
      <Label aria-hidden variant="caption" tone="secondary" allowFontScaling={false} style={styles.caption}>
        {LABELS[end]}
      </Label>
      <View style={styles.here}>
        <IconButton
          icon="locate-outline"
          label={`${LABELS[end]} at the playhead`}
          onPress={() => timeline.cutAtPlayhead(end)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: 'center' },
  input: {
    minHeight: MIN_TARGET,
    paddingTop: spacing.lg,
    paddingBottom: 0,
    paddingLeft: spacing.sm,
    paddingRight: MIN_TARGET,
    borderWidth: 2,
    borderRadius: radii.chip,
    // The border shows the focus, in place of a browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: typeRamp.body.fontSize,
    fontVariant: ['tabular-nums'],
  },
  caption: { position: 'absolute', top: 3, left: spacing.sm + 2, pointerEvents: 'none' },
  here: { position: 'absolute', right: 0 },
});
