import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Span } from '@/hooks/editor/span';
import { usePlaying, type Playing } from '@/hooks/editor/use-playing';
import { useSettled } from '@/hooks/editor/use-settled';
import { hasPicture, showFrame } from '@/platform/player';

interface VideoDeckProps extends Playing {
  uri: string;
  /** Shown while no span is played. */
  frame?: Span;
  isScrubbing?: boolean;
  isMuted?: boolean;
  /** It still loads, to be ready for its turn. */
  isHidden?: boolean;
  onReady?: () => void;
  onFail: () => void;
}

function playFrom(player: VideoPlayer, ms: number, isMuted: boolean): void {
  player.muted = isMuted;
  player.currentTime = ms / 1000;
  player.play();
}

/** The platform's video player without its controls. */
export function VideoDeck({
  uri,
  frame,
  isScrubbing = false,
  isMuted = false,
  isHidden,
  onReady,
  onFail,
  ...playing
}: VideoDeckProps): ReactElement {
  const player = useVideoPlayer(uri);
  const view = useRef<VideoView>(null);
  const [isReady, setReady] = useState(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') return onFail();
    if (status !== 'readyToPlay' || isReady || !view.current) return;
    if (!hasPicture(view.current)) return onFail();
    setReady(true);
    onReady?.();
  });
  useEventListener(player, 'sourceLoad', ({ availableVideoTracks }) => {
    if (!availableVideoTracks.some(({ isSupported }) => isSupported)) onFail();
  });
  useEventListener(player, 'playToEnd', () => playing.span && playing.onEnd());
  usePlaying(player, (ms) => playFrom(player, ms, isMuted), { ...playing, span: isReady ? playing.span : undefined });

  // A browser that seeks in the moment of pausing can paint one more played frame over the one sought.
  const isStopping = useSettled(playing.span !== undefined);
  const { start, end } = (isReady && !playing.span && !isStopping && frame) || {};
  useEffect(() => {
    if (start === undefined || end === undefined || !view.current) return;
    return showFrame({ start, end }, { player, view: view.current, isScrubbing });
  }, [player, start, end, isScrubbing]);

  return (
    <VideoView
      ref={view}
      player={player}
      contentFit="fill"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's usual surface can't be rotated or clipped.
      surfaceType="textureView"
      style={[styles.video, isHidden && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  hidden: { opacity: 0 },
});
