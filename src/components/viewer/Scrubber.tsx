import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Playhead } from '@/hooks/editor/use-playhead';
import { spacing } from '@/theme';
import { formatDuration } from '@/utils/units';

import { Label } from '../Label';
import { Slider } from '../Slider';

const STEPS = 200;

interface ScrubberProps {
  playhead: Playhead;
  durationMs: number;
}

export function Scrubber({ playhead: { ms, moveTo, error }, durationMs }: ScrubberProps): ReactElement {
  const [position, length] = [formatDuration(ms, durationMs), formatDuration(durationMs)];
  return (
    <View style={styles.scrubber}>
      <View style={styles.row}>
        <Label variant="footnote" tone="secondary" style={styles.time}>
          {position}
        </Label>
        <Slider
          label="Playback position"
          valueLabel={`${position} of ${length}`}
          value={Math.round((ms / durationMs) * STEPS)}
          min={0}
          max={STEPS}
          step={1}
          onChange={(step) => moveTo(Math.min(durationMs - 1, (step / STEPS) * durationMs))}
        />
        <Label variant="footnote" tone="secondary" style={styles.time}>
          {length}
        </Label>
      </View>
      {error && (
        <Label role="alert" variant="footnote" tone="danger">
          {error}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
});
