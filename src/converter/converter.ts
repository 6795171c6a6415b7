import type { RunContext } from './engine/context';
import { stopIfCancelled, withWorkspace } from './engine/workspace';
import { createCapabilityFinder } from './measure/capabilities';
import { sampleTaskFor } from './measure/content-sample';
import type { Capabilities } from './model/capabilities';
import { asFailure, failure } from './model/failure';
import { fileNameProblem } from './model/file-name';
import { findFormat, type FormatId } from './model/formats';
import type { ConversionJob } from './model/job';
import type { DeviceNotes, Ports } from './model/ports';
import type { ConversionRequest } from './model/request';
import type { ContentSample } from './model/samples';
import type { SourceMedia } from './model/source';
import type { OutputKind, Progress } from './model/types';
import { planOrThrow, prepare, type Plan } from './plan/prepare';
import { createPreviews, type Previews } from './preview';
import { probe, type Provenance } from './probe/probe';
import { failedJob } from './run/job-failure';
import { produceOutput } from './run/produce-output';
import { runPlan } from './run/run-plan';

type OnProgress = (progress: Progress) => void;

export interface Converter {
  /** Throws a Failure for a file that can't be read. */
  probe(uri: string, provenance?: Provenance): Promise<SourceMedia>;
  /** With a format or a kind, only the encoders that it needs are tried. */
  capabilities(only?: FormatId | OutputKind): Promise<Capabilities>;
  /** Measures what `sampleTaskFor(draft)` names, to prepare the plan again with. Recent answers are remembered. */
  sample(draft: Plan, signal?: AbortSignal): Promise<ContentSample>;
  /** The plan that Output settings would come to show, with every fact measured. Throws a Failure for a refusal. */
  plan(request: ConversionRequest, signal?: AbortSignal): Promise<Plan>;
  /**
   * Runs `plan`, or prepares one from the job where none is given.
   * Never rejects: the job comes back succeeded, failed or cancelled, and only success leaves a file.
   */
  convert(
    job: ConversionJob,
    outputDir: string,
    onProgress: OnProgress,
    signal?: AbortSignal,
    plan?: Plan,
  ): Promise<ConversionJob>;
  cancel(id: string): void;
  /** Converts to `path` for a preview, with no job around it. Throws a Failure. */
  render(request: ConversionRequest, path: string, signal?: AbortSignal, onProgress?: OnProgress): Promise<void>;
  previews: Previews;
}

const REMEMBERED_SAMPLES = 32;

/** A plan does without the sample of content that doesn't decode, and the job names the cause. */
function unlessUndecodable(error: unknown): ContentSample {
  if (['damaged', 'engineFailed'].includes(asFailure(error).code)) return {};
  throw error;
}

function onlyRising(onProgress: OnProgress): OnProgress {
  let highest = 0;
  return ({ fraction, stage }) => {
    if (fraction > highest) highest = Math.min(fraction, 1);
    onProgress({ fraction: highest, stage });
  };
}

export function createConverter(ports: Ports, notes: DeviceNotes): Converter {
  const { files } = ports;
  const findCapabilities = createCapabilityFinder(ports);
  const samples = new Map<string, ContentSample>();
  const running = new Map<string, AbortController>();

  async function onSource<T>(
    source: SourceMedia,
    work: (context: RunContext) => Promise<T>,
    signal?: AbortSignal,
    report: OnProgress = () => undefined,
  ): Promise<T> {
    if ((await files.size(source.uri)) === undefined) throw failure('missingSource');
    const capabilities = await findCapabilities(source);
    return withWorkspace(
      ports,
      async (workspace) => {
        const input = await files.expose(source.uri, workspace.dir);
        return work({ ...workspace, input, capabilities, notes, report });
      },
      signal,
    );
  }

  async function sample(draft: Plan, signal?: AbortSignal): Promise<ContentSample> {
    const task = sampleTaskFor(draft);
    if (!task) return {};
    const taken =
      samples.get(task.key) ?? (await onSource(draft.request.source, task.take, signal).catch(unlessUndecodable));
    if (signal) stopIfCancelled(signal);
    samples.set(task.key, taken);
    if (samples.size > REMEMBERED_SAMPLES) samples.delete([...samples.keys()][0]);
    return taken;
  }

  /** A plan that nobody is to see needs no sample for its estimate. */
  async function planFor(
    { source, edit, recipe }: ConversionRequest,
    purpose: 'show' | 'run',
    signal?: AbortSignal,
  ): Promise<Plan> {
    const capabilities = await findCapabilities(findFormat(recipe.format)?.id ?? 'audio');
    const draft = planOrThrow(prepare(source, edit, recipe, { capabilities }));
    if (purpose === 'run' && !sampleTaskFor(draft)?.shapesOutput) return draft;
    return planOrThrow(prepare(source, edit, recipe, { capabilities, sample: await sample(draft, signal) }));
  }

  return {
    probe: (uri, provenance) => probe(ports, uri, provenance),
    capabilities: findCapabilities,
    sample,
    plan: (request, signal) => planFor(request, 'show', signal),
    previews: createPreviews(onSource),
    cancel: (id) => running.get(id)?.abort(),

    async render(request, path, signal, onProgress) {
      const plan = await planFor(request, 'run', signal);
      const write = async (context: RunContext): Promise<void> => files.move((await runPlan(plan, context)).path, path);
      await onSource(request.source, write, signal, onProgress && onlyRising(onProgress));
    },

    async convert(job, outputDir, onProgress, signal, shownPlan) {
      const startedAt = Date.now();
      const controller = new AbortController();
      const abort = (): void => controller.abort();
      running.set(job.id, controller);
      signal?.addEventListener('abort', abort);
      if (signal?.aborted) abort();
      try {
        const report = onlyRising(onProgress);
        report({ fraction: 0, stage: 'preparing' });
        const { fileName } = job.output;
        const rule = fileNameProblem(fileName);
        if (rule) throw failure('invalidValue', { rule, field: 'fileName' });
        const plan = shownPlan ?? (await planFor(job, 'run', controller.signal));
        const work = (context: RunContext) => produceOutput(plan, outputDir, fileName, context);
        const result = await onSource(job.source, work, controller.signal, report);
        const elapsedMs = Date.now() - startedAt;
        return { ...job, ...result, status: 'succeeded', progress: 1, error: undefined, failure: undefined, elapsedMs };
      } catch (error) {
        return controller.signal.aborted ? { ...job, status: 'cancelled' } : failedJob(job, error);
      } finally {
        running.delete(job.id);
        signal?.removeEventListener('abort', abort);
      }
    },
  };
}
