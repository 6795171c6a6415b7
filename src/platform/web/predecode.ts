import { ConversionError } from '@/converter/errors';

import { getFile, openWritable } from './opfs';

const UNSUPPORTED = "This browser can't read this AV1 video. Try a recent Chrome, Edge or Firefox.";

/** The browser's FFmpeg has no AV1 decoder, so WebCodecs first rewrites the picture in a codec that it reads. */
export async function predecode(
  inputPath: string,
  outputPath: string,
  onFraction: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const media = await import('mediabunny');
  const input = new media.Input({
    source: new media.BlobSource(await getFile(inputPath)),
    formats: [media.MP4, media.QTFF, media.MATROSKA, media.WEBM],
  });
  // MP4, because it can state a rotation.
  const output = new media.Output({
    format: new media.Mp4OutputFormat(),
    target: new media.StreamTarget(await openWritable(outputPath), { chunked: true }),
  });
  try {
    const [track] = await input.getVideoTracks();
    const conversion = await media.Conversion.init({
      input,
      output,
      video: (candidate) =>
        candidate === track ? { codec: 'vp9', quality: media.QUALITY_VERY_HIGH, forceTranscode: true } : { discard: true },
      audio: { discard: true },
      showWarnings: false,
    });
    if (!conversion.isValid) throw new ConversionError(UNSUPPORTED);
    conversion.onProgress = onFraction;
    signal.throwIfAborted();
    signal.addEventListener('abort', () => void conversion.cancel());
    await conversion.execute();
  } finally {
    input.dispose();
  }
}
