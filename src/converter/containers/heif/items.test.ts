import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertFile, ffmpeg, tempDir } from '../../../../test-support/engine';
import { readItems } from './items';

test('an XMP item without an encoding is read with no error logged', async () => {
  const source = join(tempDir(), 'source.bmp');
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=64x48', '-frames:v', '1', source);
  const { outputUri } = await convertFile(source, { output: { format: 'heic', metadata: { title: 'Pier' } } });
  const bytes = readFileSync(outputUri);
  // The type grows over its own end mark, so the mark of the empty encoding now ends the type.
  bytes.write('rdf+xml;', bytes.indexOf('rdf+xml\0\0'));

  const logged = jest.spyOn(console, 'error');
  const types = [...readItems(bytes).items.values()].map(({ contentType }) => contentType);
  expect(types).toContain('application/rdf+xml;');
  expect(logged).not.toHaveBeenCalled();
});
