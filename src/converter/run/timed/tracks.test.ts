import { readFileSync } from 'node:fs';

import { convertFile } from '../../../../test-support/engine';
import { converted, decoded, lavfi, make, peakOf, samplesOf, save } from '../../../../test-support/timed';

const cues = save(
  'cues.srt',
  '1\n00:00:00,200 --> 00:00:00,600\nFirst\n\n2\n00:00:00,800 --> 00:00:02,000\nZweite Größe\n',
);
const film = make(
  'film.mkv',
  ...[...lavfi('testsrc2=s=160x90:d=3'), ...lavfi('anullsrc=d=3'), ...lavfi('sine=d=3'), '-i', cues],
  ...['-map', '0', '-map', '1', '-map', '2', '-map', '3', '-c:a', 'aac', '-c:s', 'copy', '-crf', '10'],
  ...['-disposition:a:0', '0', '-disposition:a:1', 'default', '-metadata', 'location=+48.8577+002.2950/'],
  ...['-metadata:s:a:0', 'language=fra', '-metadata:s:a:1', 'language=eng', '-metadata:s:s', 'language=ita'],
);
const listed = ({ streams }) => streams.slice(1).map(({ codec_type: type, tags }) => `${type} ${tags.language}`);
const cuesIn = (path) => decoded(path, '-map', '0:s', '-c:s', 'text', '-f', 'srt').toString().replaceAll('\r', '');

test.each(['mp4', 'mov', 'webm'])('%s keeps every sound and subtitle, with the default sound first', async (format) => {
  const out = await converted(film, { format });
  expect(listed(out)).toEqual(['audio eng', 'audio fra', 'subtitle ita']);
  expect(out.streams.slice(1, 3).map(({ disposition }) => disposition.default)).toEqual([1, 0]);
  expect(cuesIn(out.path)).toContain('Zweite Größe');
  expect(out.codes).toEqual([]);
});

test('subtitles follow a trim and the speed', async () => {
  const { path } = await converted(film, {}, { trimStartMs: 1000, speed: 2 });
  expect(cuesIn(path)).toMatch(/^1\n00:00:00,000 --> 00:00:00,5\d\d\nZweite Größe\n\n$/);
});

test('subtitles go with the location, and with Remove all', async () => {
  for (const metadata of [{ subtitles: '1 track' }, {}]) {
    expect(readFileSync((await converted(film, { metadata })).path).includes('Zweite')).toBe(false);
  }
});

test('a target keeps the track that players pick, and says what it leaves out', async () => {
  const out = await converted(film, { targetSizeBytes: 60_000 });
  expect(listed(out)).toEqual(['audio eng']);
  expect(out.codes).toEqual(expect.arrayContaining(['otherSoundDropped', 'subtitlesDropped']));
});

test('extracted sound is the default track, or the one chosen', async () => {
  const peakWith = async (edit) => peakOf(samplesOf((await converted(film, { format: 'mp3' }, edit)).path));
  expect(await peakWith({})).toBeGreaterThan(0.1);
  expect(await peakWith({ audioTrack: 1 })).toBeLessThan(0.001);
  expect((await convertFile(film, { edit: { audioTrack: 3 } })).error).toBe('The audio track must be 2 or 1.');
});

test('Mute copies the picture', async () => {
  const out = await converted(film, {}, { mute: true });
  expect([out.encodes, ...listed(out)]).toEqual([0, 'subtitle ita']);
});

test('sound that nothing decodes is a notice', async () => {
  const bytes = readFileSync(make('clip.mov', '-i', film, '-sn', '-c:v', 'copy', '-c:a', 'pcm_mulaw'));
  bytes.write('apac', bytes.lastIndexOf('ulaw'));
  const out = await converted(save('spatial.mov', bytes));
  expect(out.notices).toMatchObject([{ code: 'soundUnreadable', message: expect.stringContaining('silent') }]);
});

test.each([
  ['a camcorder’s record', 'MDPM', {}],
  ['any message, after Remove all', 'Acme', { metadata: {} }],
])('a copy loses %s inside the video stream', async (_, name, output) => {
  const message = `h264_metadata=sei_user_data=17ee8c60f84d11d98cd60800200c9a66+${name} 48.8577N`;
  const source = make('camcorder.mov', ...lavfi('color=s=32x32:d=0.2'), '-bsf:v', message);
  const { path, encodes } = await converted(source, output);
  expect([source, path].map((file) => readFileSync(file).includes('48.8577N'))).toEqual([true, false]);
  expect(encodes).toBe(0);
});
