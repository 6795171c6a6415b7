import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_EDITS, type EditSpec, type SourceMedia } from '@/converter';
import { firstDecoderFor } from '@/hooks/editor/playback';
import { usePlayhead, type Playhead } from '@/hooks/editor/use-playhead';
import { spacing } from '@/theme';

import { Choice } from '../Choice';
import { Playback } from '../editor/stage/Playback';
import { PlayButton } from '../editor/tools/PlayButton';
import { PreviewPending } from '../PreviewPending';
import { Section } from '../Section';
import type { Compared } from './Comparison';
import { Scrubber } from './Scrubber';
import { resultMsOf, sourceMsOf } from './source-time';

const SIDES = [
  { value: true, label: 'Original' },
  { value: false, label: 'Result' },
];

interface SoundComparisonProps extends Compared<SourceMedia | undefined> {
  /** The result could not be read. */
  hasFailed: boolean;
}

/** Both files stay loaded, so that one takes over from the other where it is. */
export function SoundComparison({ result, source, edit, hasFailed }: SoundComparisonProps): ReactElement {
  const whole = { start: 0, end: result?.durationMs ?? 0 };
  const playhead = usePlayhead(0);
  const [wantsOriginal, setWantsOriginal] = useState(false);
  const hearsOriginal = wantsOriginal && source !== undefined;
  const { trimStartMs, speed, audioTrack, extractAudio } = edit;

  function switchSide(toOriginal: boolean): void {
    setWantsOriginal(toOriginal);
    if (playhead.playing) playhead.play(whole);
  }

  return (
    <>
      <Section>
        <View style={styles.transport}>
          {result ? (
            <>
              <PlayButton
                playhead={playhead}
                onPress={() => (playhead.playing ? playhead.pause() : playhead.play(whole))}
              />
              <View style={styles.fill}>
                <Scrubber playhead={playhead} durationMs={whole.end} />
              </View>
            </>
          ) : (
            <PreviewPending failed={hasFailed} />
          )}
        </View>
        {source && <Choice hideLabel label="Listen to" options={SIDES} value={hearsOriginal} onChange={switchSide} />}
      </Section>
      {result && <Sound media={result} edit={NO_EDITS} playhead={playhead} isHeard={!hearsOriginal} />}
      {source && (
        <Sound
          media={source}
          edit={{ ...NO_EDITS, trimStartMs, speed, audioTrack, extractAudio }}
          playhead={playhead}
          isHeard={hearsOriginal}
        />
      )}
    </>
  );
}

interface SoundProps {
  media: SourceMedia;
  /** What brings it in step with the result, whose time the playhead tells. */
  edit: EditSpec;
  playhead: Playhead;
  isHeard: boolean;
}

function Sound({ media, edit, playhead, isHeard }: SoundProps): ReactElement {
  const [decoder, setDecoder] = useState(firstDecoderFor(media));
  const span = isHeard ? playhead.playing : undefined;
  const ownPlayhead: Playhead = {
    ...playhead,
    playing: span && { start: Math.round(sourceMsOf(span.start, edit)), end: Math.round(sourceMsOf(span.end, edit)) },
    advance: (ms) => playhead.advance(resultMsOf(ms, edit)),
  };
  const timeline = { playhead: ownPlayhead, frame: { start: 0, end: 0 }, isDragging: false };
  return <Playback isSound source={media} edit={edit} timeline={timeline} decoder={decoder} onDecoder={setDecoder} />;
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
  fill: { flex: 1 },
});
