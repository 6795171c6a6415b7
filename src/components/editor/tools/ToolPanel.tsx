import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditSpec, SourceMedia } from '@/converter';
import { ENDS } from '@/hooks/editor/span';
import { trackOptions } from '@/hooks/editor/track-names';
import type { Framing } from '@/hooks/editor/use-framing';
import type { Timeline } from '@/hooks/editor/use-timeline';
import { useDraft } from '@/stores/draft';
import { spacing } from '@/theme';

import { CHANNELS } from '../../channel-choice';
import { SliderRow } from '../../SliderRow';
import { Chips } from './Chips';
import { ShapeChips } from './ShapeChips';
import { TimeField } from './TimeField';

export type Panel = 'Trim' | 'Crop' | 'Volume' | 'Speed' | 'Channels' | 'Track';

const STEP_PERCENT = 5;

interface ToolPanelProps {
  panel: Panel | undefined;
  source: SourceMedia;
  timeline: Timeline;
  framing: Framing;
}

/** The settings of the tool that is open. */
export function ToolPanel({ panel, source, timeline, framing }: ToolPanelProps): ReactElement | undefined {
  const { edit, changeEdit } = useDraft();

  function changeSound(change: Partial<EditSpec>): void {
    timeline.playhead.pause();
    changeEdit(change);
  }

  // The sliders count whole percents, so that stepping comes back to exactly 1.
  const inPercent = (key: 'volume' | 'speed') => ({
    value: Math.round(edit[key] * 100),
    max: 200,
    step: STEP_PERCENT,
    onChange: (percent: number) => changeSound({ [key]: percent / 100 }),
  });

  switch (panel) {
    case 'Trim':
      return (
        <View style={styles.fields}>
          {ENDS.map((end) => (
            <TimeField key={end} end={end} timeline={timeline} />
          ))}
        </View>
      );
    case 'Crop':
      return <ShapeChips framing={framing} />;
    case 'Volume':
      return (
        <SliderRow
          key={panel}
          label={panel}
          valueLabel={`${Math.round(edit.volume * 100)}%`}
          min={0}
          {...inPercent('volume')}
        />
      );
    case 'Speed':
      return <SliderRow key={panel} label={panel} valueLabel={`${edit.speed}×`} min={50} {...inPercent('speed')} />;
    case 'Channels':
      return (
        <Chips
          label={panel}
          options={CHANNELS}
          value={edit.channels}
          onChange={(channels) => changeSound({ channels })}
        />
      );
    case 'Track':
      return (
        <Chips
          label="Audio track"
          options={trackOptions(source)}
          value={edit.audioTrack}
          onChange={(audioTrack) => changeSound({ audioTrack, mute: undefined })}
        />
      );
  }
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg } });
