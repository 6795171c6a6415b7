import { join } from 'node:path';

import { convertFile, exiftool, ffmpeg, tempDir } from '../../../test-support/engine';

test('an AVIF still is fitted as one picture', async () => {
  const source = join(tempDir(), 'photo.avif');
  const picture = ['-f', 'lavfi', '-i', 'testsrc2=size=640x480:rate=1,noise=alls=30', '-frames:v', '1'];
  ffmpeg(...picture, '-c:v', 'libsvtav1', '-preset', '12', '-crf', '10', source);
  const job = await convertFile(source, { output: { format: 'heic', targetSizeBytes: 30_000 } });
  expect(job).toMatchObject({ status: 'succeeded' });
  expect(job.outputSizeBytes).toBeLessThanOrEqual(30_000);
  expect(exiftool(job.outputUri).FileType).toBe('HEIC');
});
