import { useAudioPlayerStatus, type AudioPlayer } from 'expo-audio';

import { usePlaying, type Playing } from '@/hooks/editor/use-playing';
import { useAsync } from '@/hooks/use-async';
import { allowSoundWhenSilenced, useSoundPlayer } from '@/hooks/use-sound-player';

interface SoundDeckProps extends Playing {
  uri: string;
  volume?: number;
  speed?: number;
  onFail: () => void;
}

const allowSound = (): Promise<boolean> => allowSoundWhenSilenced().then(() => true);

function playFrom(player: AudioPlayer, ms: number, volume: number, speed: number): Promise<void> {
  player.volume = volume;
  // Only at this quality does a browser keep the pitch.
  player.setPlaybackRate(speed, 'high');
  const seeking = player.seekTo(ms / 1000, 0, 0);
  player.play();
  return seeking;
}

/** The platform's sound player, which shows nothing. */
export function SoundDeck({ uri, volume = 1, speed = 1, onFail, ...playing }: SoundDeckProps): null {
  const player = useSoundPlayer(uri, onFail, () => playing.span && playing.onEnd());
  const { isLoaded } = useAudioPlayerStatus(player);
  const session = useAsync(allowSound);
  const span = isLoaded && (session.value ?? session.error) ? playing.span : undefined;
  usePlaying(player, (ms) => void playFrom(player, ms, volume, speed).catch(onFail), { ...playing, span });
  return null;
}
