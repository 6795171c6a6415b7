import { nodeFFmpeg } from '@/platform/node/ffmpeg';
import { createNodeFiles } from '@/platform/node/files';

import { ffmpeg, tempDir } from '../../../test-support/engine';
import { readWaveform } from './waveform';

const ports = { ffmpeg: nodeFFmpeg, files: createNodeFiles(tempDir()) };

test('peaks follow the loudness through the file', async () => {
  const path = `${tempDir()}/steps.flac`;
  ffmpeg('-f', 'lavfi', '-i', 'aevalsrc=sin(2*PI*440*t)*floor(t)*0.4:d=3', path);
  const peaks = await readWaveform(ports, path, 9);

  expect(peaks).toHaveLength(9);
  expect(peaks[1]).toBeCloseTo(0, 1);
  expect(peaks[4]).toBeCloseTo(0.4, 1);
  expect(peaks[7]).toBeCloseTo(0.8, 1);
});

test('the chosen track is read, and a high sound shows', async () => {
  const path = `${tempDir()}/tracks.mka`;
  const tracks = ['0', 'sin(2*PI*6100*t)*0.5'].flatMap((sound) => ['-f', 'lavfi', '-i', `aevalsrc=${sound}:d=1`]);
  ffmpeg(...tracks, '-map', '0', '-map', '1', '-c:a', 'flac', path);
  expect((await readWaveform(ports, path, 3, { streamIndex: 1 }))[1]).toBeGreaterThan(0.25);
});
