import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertFile, exiftool, ffmpeg, tempDir } from '../../../../test-support/engine';
import { readItems } from '../../containers/heif/items';

const dir = tempDir();

function photo(name, filters, ...options) {
  ffmpeg('-f', 'lavfi', '-i', filters, '-frames:v', '1', ...options, join(dir, name));
  return join(dir, name);
}

test('an AVIF whose item starts with a temporal delimiter is fitted as one picture', async () => {
  const source = photo(
    'photo.avif',
    'testsrc2=640x480:1,noise=alls=30',
    '-c:v',
    'libsvtav1',
    '-preset',
    '12',
    '-crf',
    '10',
  );
  // FFmpeg's muxer drops the delimiter. The item ends the file, so only two lengths change.
  const bytes = readFileSync(source);
  const [{ offset, length }] = readItems(bytes).primary.extents;
  const extent = Buffer.alloc(8);
  extent.writeUInt32BE(offset);
  extent.writeUInt32BE(length, 4);
  bytes.writeUInt32BE(length + 2, bytes.indexOf(extent) + 4);
  bytes.writeUInt32BE(length + 10, offset - 8);
  writeFileSync(source, Buffer.concat([bytes.subarray(0, offset), Buffer.of(0x12, 0), bytes.subarray(offset)]));

  const job = await convertFile(source, { output: { format: 'heic', targetSizeBytes: 30_000 } });
  expect(job).toMatchObject({ status: 'succeeded' });
  expect(job.outputSizeBytes).toBeLessThanOrEqual(30_000);
  expect(exiftool(job.outputUri).FileType).toBe('HEIC');
});

test('a HEIC uses a target that is larger than its quality 100', async () => {
  const source = photo('fine-grain.png', 'testsrc2=640x480,noise=alls=6');
  const best = await convertFile(source, { output: { format: 'heic', quality: 100 } });
  const targetSizeBytes = Math.round(1.5 * best.outputSizeBytes);
  const { outputSizeBytes } = await convertFile(source, { output: { format: 'heic', targetSizeBytes } });
  expect(outputSizeBytes / targetSizeBytes).toBeGreaterThan(0.9);
  expect(outputSizeBytes).toBeLessThanOrEqual(targetSizeBytes);
});

describe('an uneven photo', () => {
  let source;
  // Grainy on the right and calm on the left, so that a lopsided sample would mislead.
  const picture = 'testsrc2=2400x1600,split[a][b];[b]crop=700:1600:1700:0,noise=alls=20[c];[a][c]overlay=1700';
  beforeAll(() => (source = photo('wide.jpg', picture, '-q:v', '1')));

  test.each([
    ['jpeg', 150_000],
    ['jpeg', 600_000],
    ['webp', 500_000],
  ])('fills a %s of %i bytes in two encodes at most', async (format, targetSizeBytes) => {
    const { encodes, outputSizeBytes } = await convertFile(source, { output: { format, targetSizeBytes } });
    expect(encodes).toBeLessThanOrEqual(2);
    expect(outputSizeBytes / targetSizeBytes).toBeGreaterThan(0.9);
  });
});
