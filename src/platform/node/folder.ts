import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import {
  asFailure,
  convertWithin,
  failure,
  findFormat,
  listedUnder,
  mapSideBySide,
  NO_EDITS,
  outputKindOf,
  runBatch,
  type BatchLimit,
  type ConversionJob,
  type Converter,
  type SourceMedia,
} from '@/converter';

import { nodeFFmpeg } from './ffmpeg';
import { createNodeFiles } from './files';
import { jobWithDefaults, type PartialRequest } from './request';

/** What is printed in place of a job that never came to be. */
type Failed = Pick<ConversionJob, 'status' | 'error' | 'failure'> & { source?: Pick<SourceMedia, 'name' | 'uri'> };

export function failed(error: unknown, uri?: string): Failed {
  const { code, message } = asFailure(error);
  return {
    source: uri ? { name: basename(uri), uri } : undefined,
    status: 'failed',
    error: message,
    failure: { code },
  };
}

const filesIn = (folder: string): string[] =>
  readdirSync(folder)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => join(folder, name))
    .filter((path) => statSync(path, { throwIfNoEntry: false })?.isFile());

function limitIn({ output: { totalSizeBytes, targetSizeBytes } = {} }: PartialRequest): BatchLimit | undefined {
  const given = [totalSizeBytes, targetSizeBytes].filter((bytes) => bytes !== undefined);
  if (given.length === 0) return undefined;
  const [bytes] = given;
  if (given.length > 1) throw failure('invalidValue', { rule: 'Give a target for each file or a total, not both.' });
  if (!(Number.isFinite(bytes) && bytes >= 1)) {
    throw failure('invalidValue', { rule: 'A size in bytes must be a number of at least 1.' });
  }
  return { kind: totalSizeBytes === undefined ? 'target' : 'total', bytes };
}

/** The format is for the files of its kind, and the others get their default. If none is of its kind, it is for all. */
function requestFor(source: SourceMedia, all: SourceMedia[], request: PartialRequest): PartialRequest {
  const format = findFormat(request.output?.format ?? '');
  const takesFormat = (each: SourceMedia): boolean =>
    !format || listedUnder(format) === outputKindOf(each, { ...NO_EDITS, ...request.edit });
  const keepsFormat = takesFormat(source) || !all.some(takesFormat);
  return {
    ...request,
    output: { ...request.output, targetSizeBytes: undefined, ...(!keepsFormat && { format: undefined }) },
  };
}

/** Converts a folder's files as the app does a batch, in the order of their names. Hidden files and folders are skipped. */
export async function convertFolder(
  converter: Converter,
  folder: string,
  outputDir: string,
  request: PartialRequest,
  signal?: AbortSignal,
): Promise<(ConversionJob | Failed)[]> {
  const [paths, limit, files] = [filesIn(folder), limitIn(request), createNodeFiles()];
  if (paths.length === 0) throw failure('invalidValue', { rule: 'This folder has no files in it.' });

  const probed = await mapSideBySide(paths, nodeFFmpeg.limits, (path) =>
    converter.probe(path).catch((error: unknown) => failed(error, path)),
  );
  const sources = probed.filter((each) => 'kind' in each);
  const jobs = await Promise.all(
    sources.map((source) => jobWithDefaults(converter, source, requestFor(source, sources, request))),
  );
  const ended = await runBatch(converter, jobs, limit, (job, allowance) =>
    convertWithin(job, allowance, files, (sized) => converter.convert(sized, outputDir, () => {}, signal)),
  );
  return probed.map((each) => ('kind' in each ? ended[sources.indexOf(each)] : each));
}
