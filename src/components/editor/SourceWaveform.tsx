import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { EditSpec, SourceMedia } from '@/converter';
import { useSourcePeaks } from '@/hooks/use-source-peaks';
import { spacing, useTheme } from '@/theme';

import { PreviewPending } from '../preview/PreviewFrame';

const BARS = 64;
const HEIGHT = 64;
const SHORTEST_BAR = 2;

/** The whole sound, with what the trim drops in grey. */
export function SourceWaveform({ source, edit }: { source: SourceMedia; edit: EditSpec }): ReactElement {
  const { colors } = useTheme();
  const { value: peaks, error } = useSourcePeaks(source, BARS);
  if (!peaks) return <PreviewPending failed={error !== undefined} />;

  const loudest = Math.max(...peaks) || 1;
  const barMs = (source.durationMs ?? 0) / BARS;
  const { trimStartMs = 0, trimEndMs = Infinity } = edit;
  return (
    <View accessible role="img" aria-label="Waveform" style={styles.inset}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${BARS} ${HEIGHT}`} preserveAspectRatio="none">
        {peaks.map((peak, index) => {
          const height = Math.max(SHORTEST_BAR, (peak / loudest) * HEIGHT);
          const isKept = (index + 1) * barMs > trimStartMs && index * barMs < trimEndMs;
          const fill = isKept ? colors.accent : colors.separator;
          return <Rect key={index} x={index + 0.2} y={(HEIGHT - height) / 2} width={0.6} height={height} fill={fill} />;
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ inset: { padding: spacing.lg } });
