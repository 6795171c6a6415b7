import { FORMATS, type Format } from './formats';
import { findStillEncoder } from './image';
import type { Capabilities, Workspace } from './pipeline';
import type { Ports } from './ports';
import type { FormatId, OutputKind, VideoCodec } from './types';
import { findVideoEncoder } from './video/encoders';
import { withWorkspace } from './workspace';

export const availableCodecs = (format: Format, capabilities: Capabilities): VideoCodec[] =>
  format.kind === 'video' ? format.videoCodecs.filter((codec) => capabilities.videoEncoders[codec]) : [];

export function isAvailable(format: Format, capabilities: Capabilities): boolean {
  if (format.kind === 'video') return availableCodecs(format, capabilities).length > 0;
  return !needsStillEncoder(format) || capabilities.stillEncoder !== undefined;
}

export const availableFormats = (kind: OutputKind, capabilities: Capabilities): Format[] =>
  FORMATS.filter((format) => format.kind === kind && isAvailable(format, capabilities));

const needsStillEncoder = (format: Format): boolean => format.kind === 'image' && format.hevcStill === true;

async function listFilters({ ffmpeg }: Workspace): Promise<string | undefined> {
  const { exitCode, log } = await ffmpeg.run(['-hide_banner', '-loglevel', 'info', '-filters']);
  return exitCode === 0 ? log : undefined;
}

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
    const [videoEncoders, stillEncoder, filters] = await Promise.all([
      Promise.all(
        [...codecs].map(async (codec) => [codec, await trial(codec, (space) => findVideoEncoder(codec, space))]),
      ),
      formats.some(needsStillEncoder) ? trial('still', findStillEncoder) : undefined,
      formats.some((format) => format.kind !== 'audio') ? trial('filters', listFilters) : undefined,
    ]);
    return {
      videoEncoders: Object.fromEntries(videoEncoders),
      stillEncoder,
      hasZscale: /\szscale\s/.test(filters ?? ''),
      limits: ports.ffmpeg.limits,
    };
  };
}
