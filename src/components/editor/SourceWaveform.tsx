import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { SourceMedia } from '@/converter';
import { useSourcePeaks } from '@/hooks/use-source-peaks';
import { useTheme } from '@/theme';

import { Label } from '../Label';

const BARS = 64;
const HEIGHT = 48;
const SHORTEST_BAR = 2;

export function SourceWaveform({ source }: { source: SourceMedia }): ReactElement {
  const { colors } = useTheme();
  const { value: peaks, error } = useSourcePeaks(source, BARS);
  if (error) {
    return (
      <Label variant="footnote" tone="secondary" style={{ textAlign: 'center' }}>
        No waveform for this file
      </Label>
    );
  }
  if (!peaks) return <ActivityIndicator aria-label="Preparing the waveform" color={colors.accent} />;

  const loudest = Math.max(...peaks) || 1;
  return (
    <View accessible role="img" aria-label="Waveform">
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${BARS} ${HEIGHT}`} preserveAspectRatio="none">
        {peaks.map((peak, index) => {
          const height = Math.max(SHORTEST_BAR, (peak / loudest) * HEIGHT);
          const [x, y] = [index + 0.2, (HEIGHT - height) / 2];
          return <Rect key={index} x={x} y={y} width={0.6} height={height} fill={colors.accent} />;
        })}
      </Svg>
    </View>
  );
}
