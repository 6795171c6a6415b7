import { createCapabilityFinder } from './capabilities';
import { ConversionError, messageFor, MESSAGES } from './errors';
import { freeOutputPath } from './file-name';
import { findFormat, formatOf } from './formats';
import { withKeptTags } from './metadata/kept';
import type { Capabilities, DeviceMemory } from './pipeline';
import { pipelineFor, summarize } from './plan';
import type { Ports } from './ports';
import { probe, type Provenance } from './probe';
import { createContentLooker, needsLook } from './target-size/content-look';
import type { ContentLook, ConversionJob, EditSpec, FormatId, OutputKind, Progress, SourceMedia } from './types';
import { stopIfCancelled, withWorkspace } from './workspace';

type OnProgress = (progress: Progress) => void;

export interface Converter {
  /** Throws a ConversionError for a file that can't be read. */
  probe(uri: string, provenance?: Provenance): Promise<SourceMedia>;
  /** With a format or a kind, only the encoders that it needs are tried. */
  capabilities(only?: FormatId | OutputKind): Promise<Capabilities>;
  /** What a request with a video target should carry as its `look`, for a summary that says what `convert` will do. */
  look(source: SourceMedia, edit: EditSpec, signal: AbortSignal): Promise<ContentLook | undefined>;
  /** Never rejects: the job comes back succeeded, failed or cancelled, and only success leaves a file. */
  convert(job: ConversionJob, outputDir: string, onProgress: OnProgress, signal?: AbortSignal): Promise<ConversionJob>;
  cancel(id: string): void;
}

function onlyRising(onProgress: OnProgress): OnProgress {
  let highest = 0;
  return ({ fraction, stage }) => {
    if (fraction > highest) highest = Math.min(fraction, 1);
    onProgress({ fraction: highest, stage });
  };
}

/** `onFailure` is given the technical cause of a failed job, which the job itself never carries. */
export function createConverter(ports: Ports, memory: DeviceMemory, onFailure?: (error: unknown) => void): Converter {
  const { files } = ports;
  const findCapabilities = createCapabilityFinder(ports);
  const look = createContentLooker(ports);
  const running = new Map<string, AbortController>();

  async function produce(job: ConversionJob, outputDir: string, report: OnProgress, signal: AbortSignal) {
    report({ fraction: 0, stage: 'preparing' });
    if ((await files.size(job.source.uri)) === undefined) throw new ConversionError(MESSAGES.missingSource);
    const capabilities = await findCapabilities(findFormat(job.output.format)?.id);
    const { estimatedBytes } = summarize(job, capabilities);
    if ((await files.freeBytes()) < 2 * estimatedBytes) throw new ConversionError(MESSAGES.noStorage);
    const request = {
      ...withKeptTags(job),
      look: needsLook(job) ? await look(job.source, job.edit, signal) : undefined,
    };

    return withWorkspace(
      ports,
      async (workspace) => {
        const input = await files.expose(job.source.uri, workspace.dir);
        const { path, encodes } = await pipelineFor(job).run(request, {
          ...workspace,
          input,
          capabilities,
          memory,
          report,
        });
        const outputSizeBytes = await files.size(path);
        await files.makeDir(outputDir);
        const { extension } = formatOf(job.output.format);
        const outputUri = await freeOutputPath(files, outputDir, job.output.fileName, extension);
        try {
          await files.move(path, outputUri);
          stopIfCancelled(signal);
        } catch (error) {
          await files.remove(outputUri);
          throw error;
        }
        report({ fraction: 1, stage: 'finishing' });
        return { outputUri, outputSizeBytes, encodes };
      },
      signal,
    );
  }

  return {
    probe: (uri, provenance) => probe(ports, uri, provenance),
    capabilities: findCapabilities,
    look,
    cancel: (id) => running.get(id)?.abort(),

    async convert(job, outputDir, onProgress, signal) {
      const startedAt = Date.now();
      const controller = new AbortController();
      const abort = (): void => controller.abort();
      running.set(job.id, controller);
      signal?.addEventListener('abort', abort);
      if (signal?.aborted) abort();
      try {
        const result = await produce(job, outputDir, onlyRising(onProgress), controller.signal);
        const elapsedMs = Date.now() - startedAt;
        return { ...job, ...result, status: 'succeeded', progress: 1, error: undefined, elapsedMs };
      } catch (error) {
        if (controller.signal.aborted) return { ...job, status: 'cancelled' };
        onFailure?.(error);
        return { ...job, status: 'failed', error: messageFor(error) };
      } finally {
        running.delete(job.id);
        signal?.removeEventListener('abort', abort);
      }
    },
  };
}
