import { failure, Failure, stopIfCancelled } from '@/converter';

import { getFile, openWritable } from './opfs';

/** Near lossless, since the result is encoded again. The bitrate is for browsers that take no quantizer. */
const INTERMEDIATE_QUALITY = { quantizer: 8, bitrate: 30_000_000 };

/** The browser's FFmpeg has no AV1 decoder, so WebCodecs first rewrites the picture in a codec that it reads. */
export async function predecode(
  inputPath: string,
  outputPath: string,
  onFraction: (fraction: number) => void,
  signal: AbortSignal,
  range?: { startMs: number; endMs: number },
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
    const [firstTrack] = await input.getVideoTracks();
    const quality = new media.Quality(INTERMEDIATE_QUALITY);
    const conversion = await media.Conversion.init({
      input,
      output,
      video: (track) => (track === firstTrack ? { codec: 'vp9', quality } : { discard: true }),
      audio: { discard: true },
      trim: range && { start: range.startMs / 1000, end: range.endMs / 1000 },
      showWarnings: false,
    });
    if (!conversion.isValid) throw failure('browserLacksAv1');
    conversion.onProgress = (fraction) => onFraction(fraction);
    stopIfCancelled(signal);
    const cancel = (): Promise<void> => conversion.cancel();
    signal.addEventListener('abort', cancel);
    await conversion.execute().finally(() => signal.removeEventListener('abort', cancel));
  } catch (cause) {
    // An open file is locked, and its folder couldn't be removed.
    await output.cancel();
    const isFull = cause instanceof DOMException && cause.name === 'QuotaExceededError';
    throw cause instanceof Failure || isFull ? cause : failure('engineFailed', { cause });
  } finally {
    input.dispose();
  }
}
