import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { SourceMedia } from '@/converter';
import { lengthOf } from '@/hooks/editor/span';
import { usePeaks } from '@/hooks/editor/use-peaks';
import type { Timeline } from '@/hooks/editor/use-timeline';
import { MAX_CONTENT_WIDTH, useTheme } from '@/theme';

import { Label } from '../../Label';

const BARS = { phone: 80, tablet: 160 };
/** Shares of the height. */
const [SHORTEST, TALLEST] = [0.006, 0.72];

function bar(level: number, index: number): string {
  const height = Math.max(SHORTEST, level * TALLEST);
  return `M${index + 0.2} ${(1 - height) / 2}h0.6v${height}h-0.6Z`;
}

export function Waveform({
  source,
  timeline: { view, trim },
}: {
  source: SourceMedia;
  timeline: Timeline;
}): ReactElement {
  const { colors } = useTheme();
  const count = useWindowDimensions().width > MAX_CONTENT_WIDTH ? BARS.tablet : BARS.phone;
  const { value: peaks, error } = usePeaks(source, view, trim.durationMs, count);
  if (!peaks) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {error ? (
          <Label variant="footnote" tone="secondary">
            No waveform for this file
          </Label>
        ) : (
          <ActivityIndicator aria-label="Preparing the waveform" color={colors.accent} />
        )}
      </View>
    );
  }

  const barsPerMs = count / lengthOf(peaks);
  const viewBox = `${(view.start - peaks.start) * barsPerMs} 0 ${lengthOf(view) * barsPerMs} 1`;
  return (
    <View accessible role="img" aria-label="Waveform" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        <Path d={peaks.levels.map(bar).join('')} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
