import { converter, jobFor } from '../../../../test-support/engine';
import {
  beep,
  beepSecond,
  converted,
  joined,
  lavfi,
  make,
  peakOf,
  rmsOf,
  samplesOf,
  save,
  secondsHeard,
} from '../../../../test-support/timed';
import { concat, integers, latin1 } from '../../containers/bytes';

const TONE = '0.5*sin(2*PI*440*t)';

describe('a broadcast that goes from stereo to 5.1', () => {
  const part = (channels, at) => make('part.ac3', ...lavfi(beep(at, 2.048)), '-ac', channels);
  const sound = joined('both.ac3', part('2', 9), part('6', 1));
  const source = make('tv.ts', ...lavfi('color=s=32x32:d=4'), '-i', sound, '-c:v', 'libx264', '-c:a', 'copy');

  test('is sampled across the change for its estimate', async () => {
    const { facts } = await converter.plan(await jobFor(source, { output: { format: 'mp3' } }));
    expect(facts.sample.sound[1].kbps).toBeCloseTo(192, -1);
  });

  test.each([
    ['mp4', {}, 3.05, 4.1],
    ['mp3', {}, 3.05, 4.1],
    ['mp4', { trimStartMs: 1000, speed: 2 }, 1.02, 1.55],
  ])('stays in time as %s with %j', async (format, edit, beepAt, length) => {
    const { path } = await converted(source, { format }, edit);
    expect(beepSecond(path)).toBeCloseTo(beepAt, 0.8);
    expect(secondsHeard(path)).toBeCloseTo(length, 0.7);
  });
});

test.each([
  ['voice.webm', [], 'mp3'],
  ['voice.webm', [], 'opus'],
  ['clip.mp4', lavfi('color=s=32x32:d=4'), 'mp4'],
  ['clip.mkv', lavfi('color=s=32x32:d=4'), 'ogg'],
  ['clip.mp4', lavfi('color=s=32x32:d=4'), 'aac'],
])('a dropout in %s %j becomes silence in %s', async (name, picture, format) => {
  const source = make(name, ...picture, ...lavfi(`${beep(3, 4)},aselect='not(between(t,1,2))'`));
  expect(beepSecond((await converted(source, { format })).path)).toBeCloseTo(3, 1);
  expect(beepSecond((await converted(source, { format }, { trimStartMs: 1500 })).path)).toBeCloseTo(1.5, 1);
});

test.each([
  ['no layout', 6, 3],
  ['no layout', 10, 9],
  ['a 5.1 layout', 6, 3],
])('with %s, each of %i microphones is heard in a mix', async (layout, count, speaking) => {
  const voices = Array.from({ length: count }, (_, channel) => (channel === speaking ? TONE : '0'));
  const raw = make('take.raw', ...lavfi(`aevalsrc=${voices.join('|')}:s=8000:d=0.5`), '-f', 's16le');
  const format = integers(
    [16, 0, 1, count, 8000, 0, (16000 * count) & 0xffff, (16000 * count) >> 16, 2 * count, 16],
    2,
    true,
  );
  const header = save(
    'header',
    concat([latin1('RIFF\xff\xff\xff\xffWAVEfmt '), format, latin1('data'), integers([8000 * count], 4, true)]),
  );
  const plain = joined('take.wav', header, raw);
  const source = layout === 'no layout' ? plain : make('take.wav', '-i', plain);
  const { path, codes } = await converted(source, { format: 'mp3' });
  expect(rmsOf(samplesOf(path))).toBeGreaterThan(0.04);
  expect(codes).toContain('channelsMixed');
});

test.each([
  ['wav', 2, []],
  ['flac', 1, ['levelLowered']],
])('float samples over full scale stay unclipped in %s', async (format, peak, codes) => {
  const source = make('hot.wav', ...lavfi(`aevalsrc=4*${TONE}:d=1`), '-c:a', 'pcm_f32le');
  const out = await converted(source, { format }, { trimStartMs: 200 });
  const samples = samplesOf(out.path);
  expect(peakOf(samples)).toBeCloseTo(peak, 2);
  expect(peakOf(samples) / rmsOf(samples)).toBeCloseTo(Math.SQRT2, 2);
  expect(out.codes).toEqual(codes);
});

test.each([
  [{ format: 'opus', targetSizeBytes: 7000 }, {}],
  [{ format: 'wav' }, { channels: 'mono' }],
])('opposite channels are still heard in %j %j, and equal ones too', async (output, edit) => {
  for (const sign of ['-', '']) {
    const { path, codes } = await converted(
      make('pair.wav', ...lavfi(`aevalsrc=${TONE}|${sign}${TONE}:d=3`)),
      output,
      edit,
    );
    expect(rmsOf(samplesOf(path))).toBeGreaterThan(0.25);
    expect(codes.includes('channelInverted')).toBe(sign === '-');
  }
});
