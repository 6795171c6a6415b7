import type { SourceContext } from '../engine/context';
import { branchingCommand, convertTo } from '../ffmpeg/picture/command';
import { openFrameAt, type FrameChoice } from '../ffmpeg/video/open-frame';
import { failure } from '../model/failure';
import type { SourceMedia } from '../model/source';
import type { Size } from '../model/types';

const JPEG = { extension: 'jpg', pixelFormat: 'yuvj420p', args: ['-c:v', 'mjpeg', '-q:v', '3'] };
const PNG = { extension: 'png', pixelFormat: 'rgba', args: ['-c:v', 'png', '-compression_level', '1'] };

/** Writes a frame into `dir` with one launch, where a conversion would plan, tag and verify it too. Gives its path. */
export async function writeFrame(
  source: SourceMedia,
  choice: FrameChoice & { size: Size },
  dir: string,
  context: SourceContext,
): Promise<string> {
  const { extension, pixelFormat, args } = source.tracks?.video?.transparent ? PNG : JPEG;
  const [written, path] = [context.dir, dir].map((folder) => `${folder}/frame.${extension}`);
  const output = [...args, '-threads', '1', '-frames:v', '1', '-f', 'image2pipe', written];
  const input = await openFrameAt(source, choice, context);
  await context.encode(
    branchingCommand(input, { filters: convertTo(choice.size, pixelFormat), output }, context.capabilities.limits),
  );
  if (!(await context.files.size(written))) throw failure('wrongOutput', { cause: 'FFmpeg wrote no frame' });
  await context.files.move(written, path);
  return path;
}
