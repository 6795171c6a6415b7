import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';

const UPDATE_MS = 200;

/** Sound that the user asked for plays also with an iPhone's ringer off. */
export const allowSoundWhenSilenced = (): Promise<void> => setAudioModeAsync({ playsInSilentMode: true });

/** An error or the end is in one status only, and Android sends the next before React renders, so each is heard. */
export function useSoundPlayer(uri: string, onFail: () => void, onEnd?: () => void): AudioPlayer {
  const player = useAudioPlayer(uri, { updateInterval: UPDATE_MS });
  useEventListener(player, 'playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error) onFail();
    else if (didJustFinish) onEnd?.();
  });
  return player;
}
