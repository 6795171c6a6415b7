import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import type { EditSpec, SourceMedia } from '@/converter';
import { playerGivesTheSound, type Decoder } from '@/hooks/editor/playback';
import type { Timeline } from '@/hooks/editor/use-timeline';
import { useDisplayUri } from '@/hooks/use-display-uri';

import { RenderedPlayback } from './RenderedPlayback';
import { SoundDeck } from './SoundDeck';
import { VideoDeck } from './VideoDeck';

interface PlaybackProps {
  source: SourceMedia;
  edit: EditSpec;
  timeline: Pick<Timeline, 'playhead' | 'frame' | 'isDragging'>;
  isSound: boolean;
  decoder: Decoder;
  onDecoder: (decoder: Decoder) => void;
}

/** Plays the source itself where the platform can give the result that way, and the converter's renders otherwise. */
export function Playback({ source, edit, timeline, isSound, decoder, onDecoder }: PlaybackProps): ReactElement {
  const { playhead, frame, isDragging } = timeline;
  // Under another screen the player gives up its decoder, which a conversion may need.
  const { value: uri } = useDisplayUri(useIsFocused() && decoder !== 'converter' ? source.uri : undefined);
  const isDirect = decoder !== 'converter' && playerGivesTheSound(source, edit);
  const deck = {
    span: isDirect ? playhead.playing : undefined,
    onTime: playhead.advance,
    onEnd: playhead.finish,
    onFail: () => onDecoder('converter'),
  };

  return (
    <>
      {uri && isSound && <SoundDeck {...deck} uri={uri} volume={edit.volume} speed={edit.speed} />}
      {uri && !isSound && (
        <VideoDeck
          {...deck}
          uri={uri}
          frame={frame}
          isScrubbing={isDragging}
          isMuted={edit.mute}
          onReady={() => onDecoder('player')}
        />
      )}
      {!isDirect && playhead.playing && (
        <RenderedPlayback source={source} edit={edit} span={playhead.playing} playhead={playhead} isSound={isSound} />
      )}
    </>
  );
}
