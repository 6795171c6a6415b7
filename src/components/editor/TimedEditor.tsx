import { router } from 'expo-router';
import { useReducer, useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { evenSize, outputKindOf, resultDurationMs, shortSideOf, type SourceMedia } from '@/converter';
import { firstDecoderFor, nextDecoder } from '@/hooks/editor/playback';
import { middleOf } from '@/hooks/editor/span';
import { useEarlyTrials } from '@/hooks/editor/use-early-trials';
import { useFraming } from '@/hooks/editor/use-framing';
import { useTimeline } from '@/hooks/editor/use-timeline';
import { useVideoFrames } from '@/hooks/editor/use-video-frames';
import { useDraft } from '@/stores/draft';

import { EditorFooter } from './EditorFooter';
import { EditorLayout } from './EditorLayout';
import { MovingPicture } from './stage/MovingPicture';
import { Playback } from './stage/Playback';
import { Stage } from './stage/Stage';
import { Filmstrip, tilesAcross } from './timeline/Filmstrip';
import { TimelineTrack } from './timeline/TimelineTrack';
import { Waveform } from './timeline/Waveform';
import { TimedTools } from './tools/TimedTools';
import { ToolPanel, type Panel } from './tools/ToolPanel';
import { Transport } from './tools/Transport';

/** The Editor of a video, a GIF or a sound. */
export function TimedEditor({ source }: { source: SourceMedia }): ReactElement {
  const { edit, changeEdit } = useDraft();
  // What Next leads to, whichever frame was saved last.
  const outputKind = outputKindOf(source, { ...edit, stillFrameMs: undefined });
  const isSound = outputKind === 'audio';
  const [panel, setPanel] = useState<Panel | undefined>(outputKind === 'image' ? undefined : 'Trim');
  const [decoder, setDecoder] = useReducer(nextDecoder, firstDecoderFor(source));
  const timeline = useTimeline(source);
  const framing = useFraming(source, panel === 'Crop');
  const { trim, view } = timeline;
  const across = tilesAcross(shortSideOf(useWindowDimensions()));
  const frames = useVideoFrames(source, timeline, isSound ? undefined : decoder, across);
  useEarlyTrials(frames.isStripLate ? undefined : outputKind);

  function goOn(stillFrameMs: number | undefined): void {
    Keyboard.dismiss();
    changeEdit({ stillFrameMs });
    router.push('/output');
  }
  const saveFrame = (): void => goOn(middleOf(timeline.frame));
  const next = (): void => (outputKind === 'image' ? saveFrame() : trim.finishTyping() && goOn(undefined));

  const cropped = { width: framing.crop.w, height: framing.crop.h };
  const footer = (
    <EditorFooter
      lengthMs={outputKind === 'image' ? undefined : Math.max(0, resultDurationMs(source, edit) ?? 0)}
      size={{ image: cropped, video: evenSize(cropped), audio: undefined }[outputKind]}
      problem={trim.problem?.message}
      onNext={next}
    />
  );
  const controls = (
    <>
      <Transport timeline={timeline} zoom={framing.isCropping ? framing.zoom : view} isSound={isSound} />
      <ToolPanel panel={panel} source={source} timeline={timeline} framing={framing} />
      <TimedTools {...{ source, timeline, framing, panel }} onPanel={setPanel} onSaveFrame={saveFrame} />
    </>
  );
  const playback = <Playback {...{ source, edit, timeline, isSound, decoder }} onDecoder={setDecoder} />;
  const track = (
    <TimelineTrack timeline={timeline} isTall={isSound}>
      {isSound ? <Waveform source={source} timeline={timeline} /> : <Filmstrip tiles={frames.tiles} view={view} />}
    </TimelineTrack>
  );

  return (
    <EditorLayout source={source} timeline={!isSound && track} controls={controls} footer={footer}>
      {isSound ? (
        <>
          {playback}
          {track}
        </>
      ) : (
        <Stage source={source} framing={framing} isLate={!decoder || frames.isStillLate}>
          <MovingPicture source={source} framing={framing} still={frames.still}>
            {playback}
          </MovingPicture>
        </Stage>
      )}
    </EditorLayout>
  );
}
