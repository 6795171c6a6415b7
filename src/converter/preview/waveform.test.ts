import { converter, ffmpeg, probeFile, tempDir } from '../../../test-support/engine';

const TONE = 'sin(2*PI*440*t)';

function soundOf(name, sounds, ...args) {
  const path = `${tempDir()}/${name}`;
  const maps = sounds.flatMap((_, index) => ['-map', `${index}`]);
  ffmpeg(...sounds.flatMap((sound) => ['-f', 'lavfi', '-i', `aevalsrc=${sound}`]), ...maps, ...args, path);
  return probeFile(path);
}

const peaksOf = (source, count, part) => converter.previews.waveform(source, count, undefined, part);

test('peaks follow the loudness through the file, or through a part of it', async () => {
  const source = await soundOf('steps.flac', [`${TONE}*floor(t)*0.4:d=3`]);
  const peaks = await peaksOf(source, 9);
  expect(peaks).toHaveLength(9);
  expect([peaks[1], peaks[4], peaks[7]]).toEqual([0, 0.4, 0.8].map((level) => expect.closeTo(level, 1)));

  const part = await peaksOf(source, 10, { range: { startMs: 1750, endMs: 2250 } });
  expect([part[3], part[6]]).toEqual([expect.closeTo(0.4, 1), expect.closeTo(0.8, 1)]);
});

test('the chosen track is read, and a high sound shows', async () => {
  const source = await soundOf('tracks.mka', ['0:d=1', 'sin(2*PI*8000*t)*0.5:d=1'], '-c:a', 'flac');
  expect(await peaksOf(source, 3)).toEqual([0, 0, 0]);
  expect((await peaksOf(source, 3, { track: 1 }))[1]).toBeGreaterThan(0.25);
});

test.each([
  ['opposite channels', `0.5*${TONE}|-0.5*${TONE}`],
  ['the fourth channel of six', `0|0|0|0.5*${TONE}|0|0`],
])('%s: the sound shows at its own level', async (_, channels) => {
  const [peak] = await peaksOf(await soundOf('channels.flac', [`${channels}:d=1`]), 2);
  expect(peak).toBeCloseTo(0.5, 1);
});

test('a recording at -54 dB keeps its shape', async () => {
  const [soft, , , loud] = await peaksOf(await soundOf('quiet.wav', [`${TONE}*(1+floor(t))*0.001:d=2`]), 4);
  expect(soft / loud).toBeCloseTo(0.5, 1);
});
