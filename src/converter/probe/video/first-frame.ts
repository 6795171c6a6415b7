// Facts that only a decoded frame gives. Each costs a launch, so only the codecs that need one get it.
import { textAt } from '../../containers/bytes';
import { ffprobe, guardedInput, type ProbedStream } from '../../engine/ffprobe';
import type { Workspace } from '../../engine/workspace';

/** These can mark interlacing on their frames, and say nothing on the stream. */
const MARKS_FRAMES = /^(dvvideo|mpeg2video|mpeg4|h264|vc1|prores|dnxhd)$/;
const LISTING_BYTES = 4096;

const isInterlaced = (stream: ProbedStream): boolean => /^(tt|bb|tb|bt)$/.test(stream.field_order ?? '');

export async function hasInterlacedFrames(stream: ProbedStream, input: string, workspace: Workspace): Promise<boolean> {
  const isStated = isInterlaced(stream) || (stream.field_order === 'progressive' && stream.codec_name !== 'dvvideo');
  if (isStated || !MARKS_FRAMES.test(stream.codec_name ?? '')) return isInterlaced(stream);
  const firstFrames = ['-select_streams', String(stream.index), '-read_intervals', '%+#2'];
  const { frames = [] } = await ffprobe(input, [...firstFrames, '-show_entries', 'frame=interlaced_frame'], workspace);
  return frames.some((frame) => frame.interlaced_frame === 1);
}

/** A GIF always decodes with alpha, whether or not any pixel is clear. */
export async function opensOpaque(input: string, { ffmpeg, files, dir, signal }: Workspace): Promise<boolean> {
  const listing = `${dir}/clear-pixels.txt`;
  const clearPixels = ['-vf', 'format=rgba,lutrgb=r=0:g=0:b=0:a=negval', '-frames:v', '3'];
  const { exitCode } = await ffmpeg.run(
    ['-nostdin', '-y', '-loglevel', 'error', ...guardedInput(input), ...clearPixels, '-f', 'framecrc', listing],
    { signal },
  );
  // Only a frame of zeros has the checksum zero.
  return (
    exitCode === 0 && !/, 0x0*[1-9a-f]/.test(textAt(await files.read(listing, 0, LISTING_BYTES), 0, LISTING_BYTES))
  );
}
