import { act, renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useAudioPlayer } from 'expo-audio';

import { useSoundPlayer } from './use-sound-player';

jest.mock('expo-audio', () => ({ useAudioPlayer: jest.fn() }));

test.each([
  [{ error: 'Source error' }, 'failed'],
  [{ didJustFinish: true }, 'ended'],
])('%j is heard although a plain status follows at once', (status, outcome) => {
  const player = new EventEmitter();
  useAudioPlayer.mockReturnValue(player);
  const heard = [];
  const hear = (what) => () => heard.push(what);
  renderHook(() => useSoundPlayer('file:///a.opus', hear('failed'), hear('ended')));
  act(() => {
    player.emit('playbackStatusUpdate', status);
    player.emit('playbackStatusUpdate', { error: null, didJustFinish: false });
  });
  expect(heard).toEqual([outcome]);
});
