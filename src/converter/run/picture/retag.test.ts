import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertFile, exiftool, ffmpeg, tempDir } from '../../../../test-support/engine';

function generate(name, ...args) {
  const path = join(tempDir(), name);
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=s=320x240,noise=alls=20', '-frames:v', '1', ...args, path);
  return readFileSync(path);
}

function retag(format, ...parts) {
  const path = join(tempDir(), 'picture');
  writeFileSync(path, Buffer.concat(parts));
  return convertFile(path, { output: { format, metadata: { title: 'New' } } });
}

describe('a JPEG that is only retagged', () => {
  const jpeg = generate('photo.jpg', '-q:v', '3');
  const firstHalf = jpeg.subarray(0, jpeg.length >> 1);

  test.each([
    ['is cut off', [firstHalf]],
    ['is cut off and closed again', [firstHalf, jpeg.subarray(-2)]],
    ['has a blank middle', [firstHalf, Buffer.alloc(4000), jpeg.subarray(firstHalf.length + 4000)]],
  ])('fails when it %s', async (_, parts) => {
    expect(await retag('jpeg', ...parts)).toMatchObject({ status: 'failed', failure: { code: 'damaged' } });
  });

  test('passes with a trailer, which is dropped', async () => {
    const job = await retag('jpeg', jpeg, firstHalf, Buffer.from('MotionPhoto_Data'));
    expect(job).toMatchObject({ status: 'succeeded', encodes: 0 });
    expect(readFileSync(job.outputUri).subarray(-1000)).toEqual(jpeg.subarray(-1000));
  });
});

test('a PNG that is only retagged keeps its gamma and primaries', async () => {
  const png = generate('linear.png', '-pix_fmt', 'rgb24', '-vf', 'setparams=color_trc=bt470bg:color_primaries=bt2020');
  const job = await retag('png', png);
  expect(job.encodes).toBe(0);
  expect(exiftool(job.outputUri)).toMatchObject({ Gamma: expect.closeTo(2.8, 1), RedX: 0.708 });
});
