import { getThumbnailAsync } from 'expo-video-thumbnails';

import { pathOf, uriOf } from './native/file-uri';
import { files } from './native/files';
import type { VideoFrameModule } from './types';

/** The frame keeps the video's size and is only ever shown small. */
const QUALITY = 0.3;

export const saveFirstFrame: VideoFrameModule['saveFirstFrame'] = async (video, picture) => {
  const frame = await getThumbnailAsync(uriOf(video), { time: 0, quality: QUALITY }).catch((error: unknown) =>
    console.info('The system could not open a video for its thumbnail', error),
  );
  if (frame) await files.move(pathOf(frame.uri), picture);
  return frame !== undefined;
};
