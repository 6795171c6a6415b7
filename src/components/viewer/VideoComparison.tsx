import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NO_EDITS } from '@/converter';
import { firstDecoderFor } from '@/hooks/editor/playback';
import { useFrameFinder } from '@/hooks/editor/use-frame-finder';
import { usePlayhead } from '@/hooks/editor/use-playhead';
import { useSettled } from '@/hooks/editor/use-settled';
import { useStill, type Picture } from '@/hooks/use-still';
import { spacing } from '@/theme';

import { Playback } from '../editor/stage/Playback';
import { PlayButton } from '../editor/tools/PlayButton';
import { Label } from '../Label';
import { Comparison, type Compared } from './Comparison';
import { Scrubber } from './Scrubber';
import { sourceFrameMsOf } from './source-time';

/** Plays the result, and whenever it is paused compares the frame at the playhead. */
export function VideoComparison({
  startsPlaying,
  ...compared
}: Compared<Picture> & { startsPlaying: boolean }): ReactElement {
  const { result, source, edit } = compared;
  const whole = { start: 0, end: result.durationMs ?? 0 };
  const playhead = usePlayhead(0);
  const [decoder, setDecoder] = useState(firstDecoderFor(result));
  const frame = useFrameFinder(result, playhead.ms, false)(playhead.ms);
  const ms = (frame.start + frame.end) / 2;
  const isAtRest = useSettled(ms) === ms && !playhead.playing;

  const open = useEffectEvent(() => startsPlaying && playhead.play(whole));
  useEffect(() => void open(), []);

  const after = useStill(isAtRest ? result : undefined, { stillFrameMs: ms });
  const before = useStill(isAtRest ? source : undefined, {
    ...edit,
    stillFrameMs: source && sourceFrameMsOf(frame, source, edit),
  });

  return (
    <Comparison
      {...compared}
      stills={isAtRest ? { before, after } : undefined}
      player={
        <Playback
          source={result}
          edit={NO_EDITS}
          timeline={{ playhead, frame, isDragging: false }}
          isSound={false}
          decoder={decoder}
          onDecoder={setDecoder}
        />
      }
      timeline={
        <>
          {decoder === 'converter' && (
            <Label variant="footnote" tone="secondary" style={styles.note}>
              It plays here as a rough preview. Paused frames are exact.
            </Label>
          )}
          <Scrubber playhead={playhead} durationMs={whole.end} />
        </>
      }
      controls={
        <PlayButton playhead={playhead} onPress={() => (playhead.playing ? playhead.pause() : playhead.play(whole))} />
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
