import { withWorkspace, type Workspace } from '../engine/workspace';
import { needsStillEncoder, type Capabilities } from '../model/capabilities';
import { FORMATS, listedUnder, type FormatId } from '../model/formats';
import type { Ports } from '../model/ports';
import type { SourceMedia } from '../model/source';
import type { OutputKind } from '../model/types';
import { findStillEncoder } from './still-trial';
import { findVideoEncoder } from './video-trial';

/** What is to be written, or the source that is to be read. */
type Need = FormatId | OutputKind | SourceMedia;

/** The version can't tell, since phones run an old command line on new libraries. Older ones refuse this value. */
async function takesCroppingOption({ ffmpeg, files, dir }: Workspace): Promise<boolean | undefined> {
  const pixel = `${dir}/pixel.raw`;
  await files.write(pixel, [new Uint8Array(1)]);
  const { exitCode, log } = await ffmpeg.run([
    ...['-nostdin', '-loglevel', 'error', '-filter_threads', '1', '-apply_cropping', 'codec'],
    ...['-f', 'rawvideo', '-pixel_format', 'gray', '-video_size', '1x1', '-i', pixel, '-f', 'null', '-'],
  ]);
  return exitCode === 0 || log.includes('apply_cropping') ? exitCode === 0 : undefined;
}

/** Finds what the device can do, trying only what is needed, or else everything. A photo needs no trial but for HEIC. */
export function createCapabilityFinder(ports: Ports): (only?: Need) => Promise<Capabilities> {
  const trials = new Map<string, Promise<unknown>>();

  // Only answers are remembered: a trial can fail just because the app was in the background.
  async function trial<T>(key: string, find: (workspace: Workspace) => Promise<T | undefined>): Promise<T | undefined> {
    if (!trials.has(key)) trials.set(key, withWorkspace(ports, find));
    let found: T | undefined;
    try {
      return (found = (await trials.get(key)) as T | undefined);
    } finally {
      if (found === undefined) trials.delete(key);
    }
  }

  return async (only) => {
    const formats = FORMATS.filter(({ id, kind }) => !only || only === id || only === kind);
    const codecs = new Set(formats.flatMap((format) => (format.kind === 'video' ? format.videoCodecs : [])));
    const readsVideo =
      typeof only === 'object' ? only.kind === 'video' : formats.some((format) => listedUnder(format) === 'video');
    const videoEncoders = [...codecs].map(async (codec) => [
      codec,
      await trial(codec, (space) => findVideoEncoder(codec, space)),
    ]);
    const stillEncoder = formats.some(needsStillEncoder) ? trial('still', findStillEncoder) : undefined;
    const appliesAperture = readsVideo && trial('aperture', takesCroppingOption);
    // A trial that fails must not leave the others running behind the job.
    await Promise.allSettled([...videoEncoders, stillEncoder, appliesAperture]);
    return {
      videoEncoders: Object.fromEntries(await Promise.all(videoEncoders)),
      stillEncoder: await stillEncoder,
      appliesAperture: (await appliesAperture) ?? false,
      limits: ports.ffmpeg.limits,
    };
  };
}
