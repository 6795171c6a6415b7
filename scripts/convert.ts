import { statSync } from 'node:fs';
import { resolve } from 'node:path';

import { failure, type ConversionJob, type Converter, type Plan, type Progress } from '@/converter';
import { createNodeConverter, jobWithDefaults, type PartialRequest } from '@/platform/node';
import { convertFolder, failed } from '@/platform/node/folder';
import { refuseUnknownFields } from '@/platform/node/request';

const USAGE = `Usage: npm run -s convert -- FILE_OR_FOLDER [OUT_DIR ['{"edit": {}, "output": {}}']]`;

// npm runs scripts from the project's root, but paths are typed from where the user stands.
const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);
const print = (value: unknown): void => console.log(JSON.stringify(value, null, 2));

function explain(error: unknown): void {
  if (process.env.DEBUG) console.error(error);
}

function parseRequest(json: string): PartialRequest {
  try {
    const { ...request }: PartialRequest = JSON.parse(json);
    return request;
  } catch (cause) {
    throw failure('invalidValue', { rule: `The settings aren't a JSON object. ${USAGE}`, cause });
  }
}

/** The estimate is the one that Output settings would show, which may take a sample. That is no part of the time. */
async function convertFile(
  converter: Converter,
  path: string,
  outputDir: string,
  request: PartialRequest,
  signal: AbortSignal,
): Promise<ConversionJob> {
  if (request.output?.totalSizeBytes !== undefined) {
    throw failure('invalidValue', { rule: 'A total is for a folder. Give one file a targetSizeBytes.' });
  }
  const startedAt = Date.now();
  const job = await jobWithDefaults(converter, await converter.probe(path), request);
  let showing: Promise<Plan | void> | undefined;
  // It runs beside the conversion, once that has taken any sample that the two share.
  const show = ({ stage }: Progress): void => {
    if (stage !== 'preparing') showing ??= converter.plan(job, signal).catch(explain);
  };
  const finished = { ...(await converter.convert(job, outputDir, show, signal)), elapsedMs: Date.now() - startedAt };
  const shown = await showing;
  if (!shown || finished.status !== 'succeeded') return finished;
  const notices = new Map([...shown.notices, ...(finished.notices ?? [])].map((notice) => [notice.message, notice]));
  return { ...finished, estimatedBytes: shown.summary.estimatedBytes, notices: [...notices.values()] };
}

async function main([input, outputDir, json = '{}']: string[]): Promise<void> {
  const isFolder = input && statSync(fromCaller(input), { throwIfNoEntry: false })?.isDirectory();
  if (!input || (isFolder && !outputDir)) throw failure('invalidValue', { rule: USAGE });
  const request = parseRequest(json);
  refuseUnknownFields(request);
  const converter = createNodeConverter();
  if (!outputDir) return print(await converter.probe(fromCaller(input)));

  const interruption = new AbortController();
  process.once('SIGINT', () => interruption.abort());
  const convert = isFolder ? convertFolder : convertFile;
  const result = await convert(converter, fromCaller(input), fromCaller(outputDir), request, interruption.signal);
  print(result);
  for (const job of [result].flat()) {
    if (job.failure) explain(job.failure.detail);
    if (job.status !== 'succeeded') process.exitCode = 1;
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  explain(error);
  print(failed(error));
  process.exitCode = 1;
});
