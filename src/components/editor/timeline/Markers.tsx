import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/converter';
import { lengthOf, type End } from '@/hooks/editor/span';
import { formatClock, formatTime } from '@/hooks/editor/time-text';
import { handleLeft, RULER_HEIGHT, TRACK_INSET, type Ruler } from '@/hooks/editor/timeline-grips';
import type { Marker, Timeline } from '@/hooks/editor/use-timeline';
import { MIN_TARGET, radii, spacing, useTheme } from '@/theme';
import { clamp } from '@/utils/numbers';

import { stepsAlong } from '../../arrow-keys';
import { Icon } from '../../Icon';
import { Label } from '../../Label';
import { Handle } from '../Handle';

const LABELS: Record<Marker, string> = { start: 'Start', end: 'End', playhead: 'Playhead' };
const GRIP_WIDTH = 16;
const JUMPS_ACROSS_VIEW = 10;

interface OnTimeline {
  timeline: Timeline;
  ruler: Ruler;
}

interface MarkerHandleProps extends OnTimeline {
  marker: Marker;
  /** Its touch area, when its time is at `x`. */
  placeAt: (x: number) => Rect;
  children: ReactNode;
}

function MarkerHandle({ marker, timeline, ruler, placeAt, children }: MarkerHandleProps): ReactElement {
  const { view, trim } = timeline;
  const ms = timeline.timeOf(marker);
  const x = ruler.xOf(ms);
  const inView = ruler.xOf(clamp(ms, view.start, view.end));
  const isAway = Math.abs(x - inView) > GRIP_WIDTH;
  const jumpTo = (toMs: number) => (): void => timeline.move(marker, Math.round(toMs));
  const [back, forward] = [-1, 1].map((sign) => jumpTo(ms + (sign * lengthOf(view)) / JUMPS_ACROSS_VIEW));
  return (
    <Handle
      label={LABELS[marker]}
      value={{ now: ms, max: trim.durationMs, text: formatTime(ms) }}
      place={placeAt(isAway ? inView : x)}
      isAway={isAway}
      onFocus={() => isAway && view.reveal(ms)}
      onArrow={(by) => timeline.step(marker, stepsAlong(by))}
      keys={{ PageDown: back, PageUp: forward, Home: jumpTo(0), End: jumpTo(trim.durationMs) }}
      onAdjust={(sign) => timeline.step(marker, sign)}
      actions={{ 'Jump back': back, 'Jump forward': forward }}
    >
      {children}
    </Handle>
  );
}

export function TrimHandle({ end, ...on }: OnTimeline & { end: End }): ReactElement {
  const { colors } = useTheme();
  const size = { width: MIN_TARGET, height: on.ruler.height - RULER_HEIGHT };
  return (
    <MarkerHandle {...on} marker={end} placeAt={(x) => ({ x: handleLeft(end, x), y: RULER_HEIGHT, ...size })}>
      <View style={[styles.grip, styles[end], { backgroundColor: colors.accent }]}>
        <Icon name={end === 'start' ? 'chevron-back' : 'chevron-forward'} size={14} tone="onAccent" />
      </View>
    </MarkerHandle>
  );
}

export function PlayheadHandle(on: OnTimeline): ReactElement {
  const { colors } = useTheme();
  const size = { width: 2 * TRACK_INSET, height: MIN_TARGET };
  const needle = { height: on.ruler.height - spacing.sm, backgroundColor: colors.text, borderColor: colors.page };
  return (
    <MarkerHandle {...on} marker="playhead" placeAt={(x) => ({ x: x - TRACK_INSET, y: 0, ...size })}>
      <View style={[styles.needle, needle]} />
      <View style={[styles.flag, { backgroundColor: colors.text }]}>
        <Label variant="caption" tone="page" allowFontScaling={false} numberOfLines={1} style={styles.time}>
          {formatClock(on.timeline.playhead.ms, 2)}
        </Label>
      </View>
    </MarkerHandle>
  );
}

const OUTER_GAP = TRACK_INSET - GRIP_WIDTH;

const styles = StyleSheet.create({
  grip: { position: 'absolute', top: 0, bottom: 0, width: GRIP_WIDTH, alignItems: 'center', justifyContent: 'center' },
  start: { left: OUTER_GAP, borderTopLeftRadius: radii.thumb, borderBottomLeftRadius: radii.thumb },
  end: { right: OUTER_GAP, borderTopRightRadius: radii.thumb, borderBottomRightRadius: radii.thumb },
  needle: {
    position: 'absolute',
    top: spacing.sm,
    left: TRACK_INSET - 2,
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  flag: { marginTop: 6, marginHorizontal: 3, alignItems: 'center', paddingVertical: 2, borderRadius: radii.round },
  time: { fontWeight: '600', fontVariant: ['tabular-nums'] },
});
