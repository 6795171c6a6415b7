import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { NO_EDITS, prepare, recipeFor } from '@/converter';

import { converter, convertFile, probeFile, tempDir } from './engine';

const dir = tempDir();
export const at = (name) => join(dir, name);
export const run = (program, ...args) => execFileSync(program, args, { stdio: 'pipe', maxBuffer: 1 << 26 });
export const setTags = (path, ...args) => run('exiftool', '-overwrite_original', '-n', ...args, path);

/** Makes a picture with ImageMagick. Each argument may hold several, with spaces between them. */
export function drawn(name, ...args) {
  run('convert', ...args.flatMap((words) => (words.startsWith(dir) ? words : words.split(' '))), at(name));
  return at(name);
}

export const identify = (path, format) => run('identify', '-format', format, path).toString();

/** The 8-bit samples that ImageMagick reads, after its `args`. */
export const samplesOf = (path, layout = 'rgb', ...args) => [
  ...run('convert', path, ...args, '-depth', '8', `${layout}:-`),
];

export function distance(a, b) {
  expect(a).toHaveLength(b.length);
  return a.reduce((most, value, index) => Math.max(most, Math.abs(value - b[index])), 0);
}

export async function converted(path, output, edit = {}) {
  const job = await convertFile(path, { output, edit });
  expect(job.failure).toBeUndefined();
  return job;
}

/** What Output settings shows once the sample is in. */
export async function sampled(path, format, choices, limits = {}) {
  const [source, recipe] = [await probeFile(path), recipeFor(format, choices)];
  const found = await converter.capabilities(format);
  const capabilities = { ...found, limits: { ...found.limits, ...limits } };
  const draft = prepare(source, NO_EDITS, recipe, { capabilities });
  return draft.plan
    ? prepare(source, NO_EDITS, recipe, { capabilities, sample: await converter.sample(draft.plan) })
    : draft;
}

export const noticesOf = ({ notices }) => notices.map(({ code }) => code);
