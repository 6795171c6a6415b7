import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET, radii, spacing, useTheme } from '@/theme';

import { stepsAlong } from '../arrow-keys';
import { Icon } from '../Icon';
import { dragGesture } from './drag';
import { Handle } from './Handle';
import { formatTime, moveEnd, TRIM_STEP_MS, type End, type Span } from './trim';

const HEIGHT = 64;
const GRIP_WIDTH = 16;
const FRAME_WIDTH = 3;
/** Grips sit outside the kept part, and most of their touch areas too, so both can be caught on a short trim. */
const INSET = spacing.lg + GRIP_WIDTH;
const SCREEN_READER_STEPS = 50;

interface TrimTrackProps {
  durationMs: number;
  span: Span;
  /** Where a drag has got to. */
  dragged?: Span;
  onDrag: (span: Span | undefined) => void;
  onChange: (span: Span) => void;
  /** Drawn along the track. */
  children: ReactNode;
}

export function TrimTrack({ durationMs, span, dragged, onDrag, onChange, children }: TrimTrackProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const shown = dragged ?? span;
  const pointsPerMs = width / durationMs;
  const [from, to] = [shown.start * pointsPerMs, shown.end * pointsPerMs];
  const moved = (end: End, byMs: number): Span => moveEnd(span, end, span[end] + byMs, durationMs);
  const swipeMs = Math.max(TRIM_STEP_MS, durationMs / SCREEN_READER_STEPS);

  const handle = (end: End, label: string, left: number): ReactElement => (
    <Handle
      label={label}
      value={{ now: shown[end], max: durationMs, text: formatTime(shown[end]) }}
      gesture={dragGesture(({ x }) => moved(end, x / pointsPerMs), onDrag, onChange)}
      onArrow={(by) => onChange(moved(end, stepsAlong(by) * TRIM_STEP_MS))}
      onAdjust={(sign) => onChange(moved(end, sign * swipeMs))}
      style={{ left, height: HEIGHT }}
    >
      <View style={[styles.grip, styles[end], { backgroundColor: colors.accent }]}>
        <Icon name={end === 'start' ? 'chevron-back' : 'chevron-forward'} size={14} tone="onAccent" />
      </View>
    </Handle>
  );

  return (
    <View style={styles.row}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.track, { backgroundColor: colors.fill }]}
      >
        {children}
        <View style={[styles.dropped, { left: 0, width: from, backgroundColor: colors.card }]} />
        <View style={[styles.dropped, { left: to, right: 0, backgroundColor: colors.card }]} />
        <View style={[styles.kept, { left: from, width: to - from, borderColor: colors.accent }]} />
      </View>
      {width > 0 && handle('start', 'Start', from)}
      {width > 0 && handle('end', 'End', to + 2 * INSET - MIN_TARGET)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: HEIGHT, marginTop: spacing.lg },
  track: { flex: 1, justifyContent: 'center', marginHorizontal: INSET },
  dropped: { position: 'absolute', top: 0, bottom: 0, opacity: 0.6 },
  kept: { position: 'absolute', top: 0, bottom: 0, borderTopWidth: FRAME_WIDTH, borderBottomWidth: FRAME_WIDTH },
  grip: { position: 'absolute', top: 0, bottom: 0, width: GRIP_WIDTH, alignItems: 'center', justifyContent: 'center' },
  start: { left: spacing.lg, borderTopLeftRadius: radii.thumb, borderBottomLeftRadius: radii.thumb },
  end: { right: spacing.lg, borderTopRightRadius: radii.thumb, borderBottomRightRadius: radii.thumb },
});
