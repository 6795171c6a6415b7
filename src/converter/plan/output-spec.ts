import { policyFor, tagsUnder } from '../metadata/policy';
import { suggestFileName } from '../model/file-name';
import { framingOf, sizeAt } from '../model/geometry';
import { newId } from '../model/ids';
import type { ConversionJob, OutputSpec } from '../model/job';
import { KEEP_TAGS, qualityLevelOf, targetBytesOf, type Recipe, type SizeChoice } from '../model/recipe';
import type { ConversionRequest } from '../model/request';
import type { Size } from '../model/types';

type StatedOutput = Partial<OutputSpec> & Pick<OutputSpec, 'format'>;

function sizeChoiceIn({ targetSizeBytes, preset, quality }: StatedOutput): SizeChoice {
  if (targetSizeBytes !== undefined) return { kind: 'target', bytes: targetSizeBytes };
  if (preset !== undefined) return { kind: 'preset', preset };
  return quality === undefined ? { kind: 'same' } : { kind: 'quality', level: quality };
}

/** The recipe that an OutputSpec implies. Without `metadata`, the source's is kept. */
export function recipeIn(output: StatedOutput): Recipe {
  const { format, videoCodec, width, height, frameRate = 'auto', audioBitrateKbps, sampleRateHz, metadata } = output;
  return {
    format,
    videoCodec,
    size: sizeChoiceIn(output),
    resolution: width === undefined && height === undefined ? { kind: 'auto' } : { kind: 'within', width, height },
    frameRate,
    audioBitrateKbps,
    sampleRateHz,
    tags: metadata ? policyFor(metadata) : KEEP_TAGS,
  };
}

function boundsOf({ source: { width, height }, edit, recipe: { resolution } }: ConversionRequest): Partial<Size> {
  if (resolution.kind === 'within') return { width: resolution.width, height: resolution.height };
  if (resolution.kind === 'auto' || !width || !height) return {};
  return sizeAt(resolution, framingOf({ width, height }, edit).size);
}

function outputSpecOf(request: ConversionRequest, fileName: string): OutputSpec {
  const { source, recipe } = request;
  const { format, videoCodec, size, frameRate, audioBitrateKbps, sampleRateHz, tags } = recipe;
  return {
    format,
    videoCodec,
    ...boundsOf(request),
    frameRate: typeof frameRate === 'number' ? frameRate : { auto: undefined, original: source.frameRate }[frameRate],
    targetSizeBytes: targetBytesOf(recipe),
    preset: size.kind === 'preset' ? size.preset : undefined,
    quality: qualityLevelOf(recipe),
    audioBitrateKbps,
    sampleRateHz,
    metadata: tagsUnder(tags, source.metadata),
    fileName,
  };
}

export function createJob(request: ConversionRequest, fileName = suggestFileName(request.source.name)): ConversionJob {
  const { source, edit, recipe } = request;
  const output = outputSpecOf(request, fileName);
  return {
    id: newId(),
    createdAt: new Date().toISOString(),
    source,
    edit,
    recipe,
    output,
    status: 'queued',
    progress: 0,
  };
}
