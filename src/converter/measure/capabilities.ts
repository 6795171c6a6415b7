import { withWorkspace, type Workspace } from '../engine/workspace';
import { needsStillEncoder, type Capabilities } from '../model/capabilities';
import { FORMATS, type FormatId } from '../model/formats';
import type { Ports } from '../model/ports';
import type { OutputKind } from '../model/types';
import { findStillEncoder } from './still-trial';
import { findVideoEncoder } from './video-trial';

const listing =
  (...args: string[]) =>
  async ({ ffmpeg }: Workspace): Promise<string | undefined> => {
    const { exitCode, log } = await ffmpeg.run(['-hide_banner', '-loglevel', 'info', ...args]);
    return exitCode === 0 ? log : undefined;
  };

/** Finds what the device can do, trying only the encoders that the given format or kind needs, or all of them. */
export function createCapabilityFinder(ports: Ports): (only?: FormatId | OutputKind) => Promise<Capabilities> {
  const trials = new Map<string, Promise<string | undefined>>();

  // Only successes are remembered: a trial can fail just because the app was in the background.
  async function trial(key: string, find: (workspace: Workspace) => Promise<string | undefined>) {
    if (!trials.has(key)) trials.set(key, withWorkspace(ports, find));
    let found: string | undefined;
    try {
      return (found = await trials.get(key));
    } finally {
      if (found === undefined) trials.delete(key);
    }
  }

  return async (only) => {
    const formats = FORMATS.filter(({ id, kind }) => !only || only === id || only === kind);
    const codecs = new Set(formats.flatMap((format) => (format.kind === 'video' ? format.videoCodecs : [])));
    const [videoEncoders, stillEncoder, filters, options] = await Promise.all([
      Promise.all(
        [...codecs].map(async (codec) => [codec, await trial(codec, (space) => findVideoEncoder(codec, space))]),
      ),
      formats.some(needsStillEncoder) ? trial('still', findStillEncoder) : undefined,
      formats.some((format) => format.kind !== 'audio') ? trial('filters', listing('-filters')) : undefined,
      formats.some((format) => format.kind !== 'audio') ? trial('options', listing('-h', 'long')) : undefined,
    ]);
    return {
      videoEncoders: Object.fromEntries(videoEncoders),
      stillEncoder,
      hasZscale: /\szscale\s/.test(filters ?? ''),
      appliesAperture: /-apply_cropping/.test(options ?? ''),
      limits: ports.ffmpeg.limits,
    };
  };
}
