import type { VideoFrameModule } from './types';

/** expo-video-thumbnails doesn't run in browsers. */
export const saveFirstFrame: VideoFrameModule['saveFirstFrame'] = async () => false;
