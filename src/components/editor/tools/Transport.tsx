import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timeline } from '@/hooks/editor/use-timeline';
import { spacing } from '@/theme';

import { IconButton } from '../../IconButton';
import { Label } from '../../Label';
import { PlayButton } from './PlayButton';
import { ZoomRow, type ZoomRowProps } from './ZoomRow';

interface TransportProps extends Pick<ZoomRowProps, 'zoom'> {
  timeline: Timeline;
  isSound: boolean;
}

/** Play, between the steps and the zoom. */
export function Transport({ timeline, zoom, isSound }: TransportProps): ReactElement {
  const { error } = timeline.playhead;
  const [back, forward] = isSound ? ['Step back', 'Step forward'] : ['Previous frame', 'Next frame'];
  return (
    <>
      <ZoomRow zoom={zoom}>
        <View style={styles.row}>
          <IconButton
            icon="chevron-back"
            label={back}
            tone="text"
            repeatable
            onPress={() => timeline.step('playhead', -1)}
          />
          <PlayButton playhead={timeline.playhead} onPress={timeline.togglePlay} />
          <IconButton
            icon="chevron-forward"
            label={forward}
            tone="text"
            repeatable
            onPress={() => timeline.step('playhead', 1)}
          />
        </View>
      </ZoomRow>
      {error && (
        <Label role="alert" variant="footnote" tone="danger" style={styles.error}>
          {error}
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  error: { textAlign: 'center', paddingHorizontal: spacing.lg },
});
