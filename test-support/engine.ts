import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeConverter, jobWithDefaults } from '@/platform/node';

export * from './tools';

const root = mkdtempSync(join(tmpdir(), 'media-converter-test-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

export const tempDir = () => mkdtempSync(join(root, 'dir-'));

export const scratchDir = tempDir();
export const converter = createNodeConverter(scratchDir);

export const probeFile = (path) => converter.probe(path);

export const jobFor = async (path, request = {}) => jobWithDefaults(converter, await probeFile(path), request);

export const convertFile = async (path, request = {}) =>
  converter.convert(await jobFor(path, request), tempDir(), () => {});
