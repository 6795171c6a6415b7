import { useImperativeHandle, useMemo } from 'react';

/** Stands in for expo-video and expo-audio. Each player that a screen opens is listed, and a test sends its events. */
export const players = [];

function createPlayer(uri) {
  const listeners = new Set<{ name; listener }>();
  const player = {
    uri,
    playing: false,
    currentTime: 0,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    seekTo: async (seconds) => void (player.currentTime = seconds),
    setPlaybackRate: (playbackRate) => Object.assign(player, { playbackRate }),
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (event, payload) => [...listeners].forEach(({ name, listener }) => name === event && listener(payload)),
  };
  players.push(player);
  return player;
}

const usePlayer = (uri) => useMemo(() => createPlayer(uri), [uri]);

function VideoView({ ref }) {
  useImperativeHandle(ref, () => ({}));
  return null;
}

export const expoVideo = { useVideoPlayer: usePlayer, VideoView };

export const expoAudio = {
  useAudioPlayer: usePlayer,
  useAudioPlayerStatus: () => ({ isLoaded: true }),
  setAudioModeAsync: async () => {},
};

/** Both phones get ready to play the sound of a video whose picture they can't decode. */
export function loadVideo(player, { isSupported = true } = {}) {
  player.emit('sourceLoad', { availableVideoTracks: [{ isSupported }] });
  player.emit('statusChange', { status: 'readyToPlay' });
}
