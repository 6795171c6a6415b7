import { resolve } from 'node:path';

import { asFailure, failure } from '@/converter';
import { createNodeConverter, jobWithDefaults, type PartialRequest } from '@/platform/node';
import { refuseUnknownFields } from '@/platform/node/request';

const USAGE = `Usage: npm run -s convert -- INPUT [OUT_DIR ['{"edit": {}, "output": {}}']]`;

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

async function main([input, outputDir, json = '{}']: string[]): Promise<void> {
  if (!input) throw failure('invalidValue', { rule: USAGE });
  const request = parseRequest(json);
  refuseUnknownFields(request);
  const converter = createNodeConverter();
  const startedAt = Date.now();
  const source = await converter.probe(fromCaller(input));
  if (!outputDir) return print(source);

  const job = await jobWithDefaults(converter, source, request);
  process.once('SIGINT', () => converter.cancel(job.id));
  const finished = await converter.convert(job, fromCaller(outputDir), () => {});
  print({ ...finished, elapsedMs: Date.now() - startedAt });
  if (finished.failure) explain(finished.failure.detail);
  if (finished.status !== 'succeeded') process.exitCode = 1;
}

main(process.argv.slice(2)).catch((error: unknown) => {
  explain(error);
  const { code, message } = asFailure(error);
  print({ status: 'failed', error: message, failure: { code } });
  process.exitCode = 1;
});
