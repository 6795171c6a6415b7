import { nodeFFmpeg } from '@/platform/node/ffmpeg';
import { createNodeFiles } from '@/platform/node/files';

import { ffmpeg, tempDir } from '../../test-support/engine';
import { readWaveform } from './waveform';

test('peaks follow the loudness through the file', async () => {
  const path = `${tempDir()}/steps.flac`;
  ffmpeg('-f', 'lavfi', '-i', 'aevalsrc=sin(2*PI*440*t)*floor(t)*0.4:d=3', path);
  const peaks = await readWaveform({ ffmpeg: nodeFFmpeg, files: createNodeFiles(tempDir()) }, path, 9);

  expect(peaks).toHaveLength(9);
  expect(peaks[1]).toBeCloseTo(0, 1);
  expect(peaks[4]).toBeCloseTo(0.4, 1);
  expect(peaks[7]).toBeCloseTo(0.8, 1);
});
