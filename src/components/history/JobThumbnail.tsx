import { Image } from 'expo-image';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatOf, type ConversionJob } from '@/converter';
import { useAsync } from '@/hooks/use-async';
import { useDisplayUri } from '@/hooks/use-display-uri';
import { loadThumbnail } from '@/stores/thumbnails';
import { radii } from '@/theme';

import { KindTile } from '../KindTile';

const SIDE = 56;

/** The tile of the output's kind stands in until there is a picture, and where none can be made. */
export function JobThumbnail({ job }: { job: ConversionJob }): ReactElement {
  const { id, outputUri } = job;
  const hasPicture = formatOf(job.output.format).kind !== 'audio';
  const load = useCallback(
    async (signal: AbortSignal) => (outputUri && hasPicture ? loadThumbnail(id, outputUri, signal) : undefined),
    [id, outputUri, hasPicture],
  );
  const { value: uri } = useDisplayUri(useAsync(load).value);

  if (!uri) return <KindTile job={job} size={SIDE} />;
  return <Image accessibilityLabel="" source={{ uri }} recyclingKey={id} style={styles.picture} />;
}

const styles = StyleSheet.create({ picture: { width: SIDE, height: SIDE, borderRadius: radii.thumb } });
