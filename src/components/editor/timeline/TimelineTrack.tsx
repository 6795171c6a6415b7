import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/converter';
import { ENDS } from '@/hooks/editor/span';
import { grabMarker, RULER_HEIGHT, rulerFor, TRACK_INSET } from '@/hooks/editor/timeline-grips';
import { useDrag } from '@/hooks/editor/use-drag';
import type { Timeline } from '@/hooks/editor/use-timeline';
import type { ZoomControls } from '@/hooks/editor/zoom';
import { useTheme } from '@/theme';

import { ZoomArea } from '../ZoomArea';
import { PlayheadHandle, TrimHandle } from './Markers';
import { Overview } from './Overview';
import { along } from './along';

const STRIP_HEIGHT = 52;
const FRAME_WIDTH = 3;

interface TimelineTrackProps {
  timeline: Timeline;
  /** For sound, where it is the stage too. */
  isTall: boolean;
  /** The filmstrip or the waveform. */
  children: ReactNode;
}

export function TimelineTrack({ timeline, isTall, children }: TimelineTrackProps): ReactElement {
  const { colors } = useTheme();
  const { view, trim, canTrim } = timeline;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const ruler = rulerFor(view, size);
  const drag = useDrag((at) => grabMarker(at, timeline, ruler));
  const controls: ZoomControls = {
    zoomBy: (factor, focus) => view.zoomBy(factor, focus && ruler.msAt(focus.x)),
    panBy: ({ x }) => view.shift(-x * ruler.msPerPoint),
  };
  const kept = { start: Math.max(trim.span.start, view.start), end: Math.min(trim.span.end, view.end) };
  const dropped = [styles.dropped, { backgroundColor: colors.page }];

  return (
    <View style={isTall && styles.tall}>
      <ZoomArea
        controls={controls}
        drag={drag}
        onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
        style={[styles.area, isTall && styles.tall]}
      >
        <View style={[styles.strip, { backgroundColor: isTall ? colors.card : colors.separator }]}>
          {children}
          {canTrim && (
            <>
              <View style={[along({ start: view.start, end: kept.start }, view), dropped]} />
              <View style={[along({ start: kept.end, end: view.end }, view), dropped]} />
              <View style={[along(kept, view), styles.kept, { borderColor: colors.accent }]} />
            </>
          )}
        </View>
        {size.width > 0 && <PlayheadHandle timeline={timeline} ruler={ruler} />}
        {size.width > 0 &&
          canTrim &&
          ENDS.map((end) => <TrimHandle key={end} end={end} timeline={timeline} ruler={ruler} />)}
      </ZoomArea>
      <Overview view={view} durationMs={trim.durationMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1 },
  area: { minHeight: RULER_HEIGHT + STRIP_HEIGHT, paddingTop: RULER_HEIGHT, paddingHorizontal: TRACK_INSET },
  strip: { flexGrow: 1, borderRadius: FRAME_WIDTH, overflow: 'hidden', pointerEvents: 'none' },
  dropped: { opacity: 0.7 },
  kept: { borderTopWidth: FRAME_WIDTH, borderBottomWidth: FRAME_WIDTH },
});
