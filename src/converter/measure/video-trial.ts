import { encoderArgs, VIDEO_ENCODERS, type VideoEncoder } from '../codecs/video-encoders';
import { ffprobe, numberOf } from '../engine/ffprobe';
import type { Workspace } from '../engine/workspace';
import { colourEnding } from '../ffmpeg/video/colour';
import type { VideoCodec } from '../model/types';

// Hardware can refuse anything under 176x144.
const TRIAL_SIZE = { width: 320, height: 240 };

async function givesFrames(encoder: VideoEncoder, workspace: Workspace): Promise<boolean> {
  const { ffmpeg, dir, signal } = workspace;
  const output = `${dir}/trial-${encoder.id}.mp4`;
  const picture = `color=c=gray:s=${TRIAL_SIZE.width}x${TRIAL_SIZE.height}:r=30:d=0.2`;
  const settings = {
    kbps: 500,
    frameRate: 30,
    durationMs: 200,
    threads: ffmpeg.limits.threads?.encode,
    sparesMemory: false,
  };
  const { exitCode } = await ffmpeg.run(
    [
      ...['-hide_banner', '-nostdin', '-y', '-loglevel', 'error', '-filter_complex_threads', '1'],
      ...['-filter_complex', `${picture},${colourEnding(TRIAL_SIZE, encoder.pixelFormat)}`],
      ...[...encoderArgs(encoder, settings), '-f', 'mp4', output],
    ],
    { signal },
  );
  if (exitCode !== 0) return false;
  // Emulators exit 0 without writing a frame.
  const { streams } = await ffprobe(output, ['-count_packets', '-show_streams'], workspace);
  return numberOf(streams?.[0]?.nb_read_packets) > 0;
}

/** The id of the first encoder of this codec that works on this device, or of the first after the row `afterId`. */
export async function findVideoEncoder(
  codec: VideoCodec,
  workspace: Workspace,
  afterId?: string,
): Promise<string | undefined> {
  for (const encoder of VIDEO_ENCODERS.slice(VIDEO_ENCODERS.findIndex(({ id }) => id === afterId) + 1)) {
    if (encoder.codec === codec && (await givesFrames(encoder, workspace))) return encoder.id;
  }
  return undefined;
}
