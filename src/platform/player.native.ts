import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import { pathOf, uriOf } from './native/file-uri';
import { files } from './native/files';
import type { PlayerModule } from './player-types';

/** The frame keeps the video's size and is only ever shown small. */
const THUMBNAIL_QUALITY = 0.3;

export const showFrame: PlayerModule['showFrame'] = ({ start, end }, { player, isScrubbing }) => {
  // In this mode each seek is finished before the next begins. Android can't play while it is on.
  player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
  // Android shows the first frame that starts at a time or after it, where iOS shows the one on screen then.
  player.currentTime = (Platform.OS === 'android' ? Math.max(0, start - 1) : (start + end) / 2) / 1000;
};

/** A phone's player tells this by the tracks in its `sourceLoad` event. */
export const hasPicture: PlayerModule['hasPicture'] = () => true;

export const saveThumbnail: PlayerModule['saveThumbnail'] = async (video, { atMs }, picture) => {
  const { uri } = await getThumbnailAsync(uriOf(video), { time: Math.round(atMs), quality: THUMBNAIL_QUALITY });
  await files.move(pathOf(uri), picture);
};
