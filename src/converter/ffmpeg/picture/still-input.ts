import type { SourceContext } from '../../engine/context';
import type { Size } from '../../model/types';
import type { FlatContainer } from '../../probe/picture/header';
import { inputArgs, STRICT, type PictureInput } from './command';

const DECODERS: Record<FlatContainer, string> = { jpeg: 'mjpeg', png: 'png', webp: 'webp', tiff: 'tiff', bmp: 'bmp' };

/** FFmpeg versions disagree on applying the orientation tag, so that is turned off. */
export function stillOptions(container: FlatContainer): string[] {
  return ['-noautorotate', '-f', 'image2', '-pattern_type', 'none', '-c:v', DECODERS[container]];
}

export function stillInput(
  path: string,
  container: FlatContainer,
  options: string[],
  context: SourceContext,
): PictureInput {
  // Threads share out frames, so they only delay a single one, and hide its errors.
  const args = inputArgs(path, ['-threads', '1', ...options, ...stillOptions(container)], context.capabilities.limits);
  return { args, head: '[0:v]', filters: [] };
}

/** For a source that FFmpeg reads only in another wrapping, which `parts` are. */
export async function rewrappedInput(
  parts: Uint8Array[],
  container: FlatContainer,
  options: string[],
  context: SourceContext,
): Promise<PictureInput> {
  const path = `${context.dir}/rewrapped`;
  await context.files.write(path, parts);
  return stillInput(path, container, options, context);
}

/**
 * Decodes a JPEG at 1 / 2^lowres of its size. Given a size and any pixel format, FFmpeg doesn't go through the file
 * once more to find them, and the decoded frame still has its true format.
 */
export const jpegOptions = ({ width, height }: Size, lowres: number): string[] => [
  ...STRICT,
  ...['-video_size', `${width}x${height}`, '-pixel_format', 'yuvj420p'],
  ...(lowres ? ['-lowres', `${lowres}`] : []),
];
