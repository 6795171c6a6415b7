import type { VideoPlayer, VideoView } from 'expo-video';

/** What `player.native.ts` and `player.web.ts` export. Times are milliseconds. */
export interface PlayerModule {
  /** Makes a paused player show the frame with this start and end. Gives a function that withdraws the request. */
  showFrame(
    frame: { start: number; end: number },
    on: { player: VideoPlayer; view: VideoView; isScrubbing: boolean },
  ): (() => void) | void;
  /** Whether a player that is ready can decode its video. */
  hasPicture(view: VideoView): boolean;
  /** Writes a JPEG with the system's decoder, at least `width` pixels wide where the video is. */
  saveThumbnail(video: string, at: { atMs: number; width: number }, picture: string): Promise<void>;
}
