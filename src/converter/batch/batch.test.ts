import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { convertFolder } from '@/platform/node/folder';

import { converter, convertFile, ffmpeg, ffprobe, tempDir } from '../../../test-support/engine';
import { sum } from '../../utils/numbers';
import { mapSideBySide } from './lanes';
import { shareOf } from './shares';
import { createTotal } from './total';

const needsFrom = ([least, smallest, smaller, same]) => ({ least, smallest, smaller, same });
const ticks = async (count) => {
  while (count-- > 0) await undefined;
};

test('no more run at once than lanes and memory allow, and one that is over the budget runs alone', async () => {
  const items = fc.array(fc.record({ bytes: fc.constantFrom(10, 40, 70, Infinity), duration: fc.nat(30) }));
  const holds = async (given) => {
    const running = new Set<{ bytes: number }>();
    const work = async (item) => {
      running.add(item);
      const held = sum([...running].map(({ bytes }) => bytes));
      const isWithin = running.size === 1 || (running.size <= 3 && held <= 100);
      await ticks(item.duration);
      running.delete(item);
      return isWithin && item;
    };
    expect(await mapSideBySide(given, { sideBySide: 3, memoryBytes: 100 }, work, ({ bytes }) => bytes)).toEqual(given);
  };
  await fc.assert(fc.asyncProperty(items, holds), { seed: 1 });
});

test('a compact file gives up less of itself than a wasteful one of the same size', () => {
  const all = [needsFrom([10, 200, 500, 1000]), needsFrom([10, 900, 1000, 1000])];
  expect(all.map((own) => shareOf(own, all, 1500))).toEqual([500, 1000]);
});

test('shares never add up to more than the total, however much of each is used and whenever it ends', async () => {
  const grades = fc.array(fc.integer({ min: 1, max: 1e7 }), { minLength: 4, maxLength: 4 });
  const files = fc.array(fc.record({ grades, used: fc.constantFrom(0.1, 0.9, 1, 2), duration: fc.nat(30) }));
  const holds = async (given, bytes) => {
    const jobs = given.map((file, id) => ({ ...file, id, source: {} }));
    const total = createTotal(
      bytes,
      jobs.map((job) => [job.id, needsFrom(job.grades.toSorted((a, b) => a - b))]),
    );
    const ended = await mapSideBySide(jobs, { sideBySide: 3, memoryBytes: 1 }, (job) =>
      total(job, async (allowance) => {
        await ticks(job.duration);
        const wanted = Math.floor(allowance.bytes * job.used);
        const isGranted = wanted <= allowance.bytes || allowance.raiseTo(wanted);
        return { status: 'succeeded', outputSizeBytes: isGranted ? wanted : allowance.bytes };
      }),
    );
    expect(sum(ended.map(({ outputSizeBytes }) => outputSizeBytes))).toBeLessThanOrEqual(bytes);
  };
  await fc.assert(fc.asyncProperty(files, fc.integer({ min: 1, max: 5e7 }), holds), { seed: 1 });
});

describe('a folder', () => {
  const [mixed, pictures] = [tempDir(), tempDir()];
  const noisy = (options) => ['-f', 'lavfi', '-i', `testsrc2=${options},noise=alls=20:allf=t`];
  const sizesOf = (jobs) => jobs.flatMap(({ outputUri }) => (outputUri ? statSync(outputUri).size : []));

  beforeAll(() => {
    ffmpeg(...noisy('s=320x240:d=2'), '-preset', 'ultrafast', join(mixed, 'a.mp4'));
    ffmpeg(...noisy('s=640x480'), '-frames:v', '1', join(mixed, 'b.png'));
    ffmpeg('-f', 'lavfi', '-i', 'anoisesrc=d=3', join(mixed, 'c.wav'));
    writeFileSync(join(mixed, 'd.jpg'), '');
    writeFileSync(join(mixed, '.DS_Store'), 'hidden');
    mkdirSync(join(mixed, 'inner'));

    ffmpeg(...noisy('s=640x480'), '-frames:v', '1', '-quality', '5', join(pictures, 'grows.webp'));
    ffmpeg(...noisy('s=640x480'), '-frames:v', '1', join(pictures, 'over.png'));
    ffmpeg('-f', 'lavfi', '-i', 'color=red:s=16x16', '-frames:v', '1', join(pictures, 'tiny.png'));
  });

  test('of mixed files shares a total, and one that cannot be read stops no other', async () => {
    const jobs = await convertFolder(converter, mixed, tempDir(), {
      output: { format: 'webp', totalSizeBytes: 120_000 },
    });
    expect(jobs.map(({ outputUri, failure }) => failure?.code ?? ffprobe(outputUri).streams[0].codec_name)).toEqual([
      'h264',
      'webp',
      'aac',
      'empty',
    ]);
    expect(sum(sizesOf(jobs))).toBeLessThanOrEqual(120_000);
    expect(sum(sizesOf(jobs))).toBeGreaterThan(100_000);
  });

  test('converts a recording that is too compact for any target, where it fits at the smallest preset', async () => {
    const folder = tempDir();
    const path = join(folder, 'speech.opus');
    ffmpeg('-f', 'lavfi', '-i', 'anoisesrc=d=2', '-b:a', '6k', path);
    const targetSizeBytes = (await convertFile(path, { output: { preset: 'smallest' } })).outputSizeBytes;
    const [job] = await convertFolder(converter, folder, tempDir(), { output: { targetSizeBytes } });
    expect(job.error).toBeUndefined();
    expect(sizesOf([job])[0]).toBeLessThanOrEqual(targetSizeBytes);
  });

  test('holds each file to a target, also one that is under it and would grow past it', async () => {
    const [outputDir, targetSizeBytes] = [tempDir(), 25_000];
    expect(statSync(join(pictures, 'grows.webp')).size).toBeLessThan(targetSizeBytes);
    const jobs = await convertFolder(converter, pictures, outputDir, { output: { targetSizeBytes } });
    expect(readdirSync(outputDir)).toEqual(['grows.jpg', 'over.jpg', 'tiny.jpg']);
    expect(Math.max(...sizesOf(jobs))).toBeLessThanOrEqual(targetSizeBytes);
  });
});
