import { useEventListener } from 'expo';
import { useAudioPlayerStatus } from 'expo-audio';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { allowSoundWhenSilenced, useSoundPlayer } from '@/hooks/use-sound-player';

import { ProgressBar } from '../ProgressBar';

/** Both players start by themselves and play once. */
interface SamplePlayerProps {
  uri: string;
  onEnd: () => void;
  onFail: () => void;
}

export function VideoSample({ uri, onEnd, onFail }: SamplePlayerProps): ReactElement {
  const player = useVideoPlayer(uri);
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFail());
  return <VideoView player={player} contentFit="contain" nativeControls={false} playsInline style={styles.video} />;
}

export function SoundSample({ uri, onEnd, onFail }: SamplePlayerProps): ReactElement {
  const player = useSoundPlayer(uri, onFail, onEnd);
  const { currentTime, duration } = useAudioPlayerStatus(player);

  useEffect(() => {
    let isMounted = true;
    allowSoundWhenSilenced()
      .then(() => isMounted && player.play())
      .catch(onFail);
    return () => {
      isMounted = false;
    };
  }, [player, onFail]);

  return <ProgressBar label="Playback position" fraction={duration > 0 ? currentTime / duration : 0} />;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
