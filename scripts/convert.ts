import { resolve } from 'node:path';

import { ConversionError, messageFor } from '@/converter';
import { createNodeConverter, jobWithDefaults, type PartialRequest } from '@/platform/node';

const USAGE = `Usage: npm run -s convert -- INPUT [OUT_DIR ['{"edit": {}, "output": {}}']]`;

// npm runs scripts from the project's root, but paths are typed from where the user stands.
const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);
const print = (value: unknown): void => console.log(JSON.stringify(value, null, 2));

function explain(error: unknown): void {
  if (process.env.DEBUG) console.error(error);
}

function parseRequest(json: string): PartialRequest {
  try {
    const { edit, output }: PartialRequest = JSON.parse(json);
    return { edit, output };
  } catch (cause) {
    throw new ConversionError(`The settings aren't a JSON object. ${USAGE}`, { cause });
  }
}

async function main([input, outputDir, json = '{}']: string[]): Promise<void> {
  if (!input) throw new ConversionError(USAGE);
  const request = parseRequest(json);
  const converter = createNodeConverter(undefined, explain);
  const startedAt = Date.now();
  const source = await converter.probe(fromCaller(input));
  if (!outputDir) return print(source);

  const job = await jobWithDefaults(converter, source, request);
  process.once('SIGINT', () => converter.cancel(job.id));
  const finished = await converter.convert(job, fromCaller(outputDir), () => {});
  print({ ...finished, elapsedMs: Date.now() - startedAt });
  if (finished.status !== 'succeeded') process.exitCode = 1;
}

main(process.argv.slice(2)).catch((error: unknown) => {
  explain(error);
  print({ status: 'failed', error: messageFor(error) });
  process.exitCode = 1;
});
