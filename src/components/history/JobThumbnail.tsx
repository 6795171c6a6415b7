import { Image } from 'expo-image';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { formatOf, type ConversionJob } from '@/converter';
import { useAsyncInFocus } from '@/hooks/use-async-in-focus';
import { useDisplayUri } from '@/hooks/use-display-uri';
import { loadThumbnail, loadWaveform } from '@/jobs';
import { ON_TINT, radii, tints } from '@/theme';

import { KindTile } from '../KindTile';
import { THUMBNAIL_SIDE as SIDE } from './FileRow';

const BAR = { width: 2.5, step: 4, tallest: 36 };

interface OutputProps {
  job: ConversionJob;
  path: string;
}

/** The tile of the output's kind stands in until there is a picture or waveform, and where none can be made. */
export function JobThumbnail({ job }: { job: ConversionJob }): ReactElement {
  if (!job.outputUri) return <KindTile job={job} size={SIDE} />;
  const Thumbnail = formatOf(job.output.format).kind === 'audio' ? Waveform : Picture;
  return <Thumbnail job={job} path={job.outputUri} />;
}

function Picture({ job, path }: OutputProps): ReactElement {
  const { id } = job;
  const thumbnail = useAsyncInFocus(useCallback((signal: AbortSignal) => loadThumbnail(id, path, signal), [id, path]));
  const { value: uri } = useDisplayUri(thumbnail.value);

  if (!uri) return <KindTile job={job} size={SIDE} />;
  return <Image accessibilityLabel="" source={{ uri }} recyclingKey={id} style={styles.tile} />;
}

function Waveform({ job, path }: OutputProps): ReactElement {
  const { id } = job;
  const { value: peaks } = useAsyncInFocus(
    useCallback((signal: AbortSignal) => loadWaveform(id, path, signal), [id, path]),
  );

  if (!peaks) return <KindTile job={job} size={SIDE} />;
  const loudest = Math.max(...peaks) || 1;
  const left = (SIDE - (peaks.length - 1) * BAR.step - BAR.width) / 2;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tints.pink }]}>
      <Svg width={SIDE} height={SIDE}>
        {peaks.map((peak, index) => {
          const height = Math.max(BAR.width, (peak / loudest) * BAR.tallest);
          const [x, y] = [left + index * BAR.step, (SIDE - height) / 2];
          return <Rect key={x} x={x} y={y} width={BAR.width} height={height} rx={BAR.width / 2} fill={ON_TINT} />;
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { width: SIDE, height: SIDE, borderRadius: radii.thumb } });
