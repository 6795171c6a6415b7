import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { convertFile, ffmpeg, tempDir } from '../../../../test-support/engine';
import { Failure } from '../../model/failure';
import { describeImage } from './probe-picture';

const INDEX_BYTES = 900;

// mp4box logs every broken box.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test.each(['jpeg', 'png', 'webp', 'tiff', 'heic'])('a mangled %s is described or refused in words', async (format) => {
  const source = join(tempDir(), 'source.bmp');
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=600x40', '-frames:v', '1', source);
  const { outputUri } = await convertFile(source, { output: { format, metadata: { make: 'Acme' } } });
  const original = readFileSync(outputUri);
  const changes = fc.array(fc.tuple(fc.nat(INDEX_BYTES), fc.nat(255)), { maxLength: 4 });

  fc.assert(
    fc.property(changes, fc.option(fc.nat(original.length), { freq: 2 }), (edits, length) => {
      const bytes = Uint8Array.from(original.subarray(0, length ?? undefined));
      for (const [offset, value] of edits) bytes[offset] = value;
      try {
        const { width, height } = describeImage(format, bytes);
        return width >= 1 && width * height <= 250e6;
      } catch (error) {
        return error instanceof Failure;
      }
    }),
    { seed: 1, numRuns: 400 },
  );
});
