import { execFileSync } from 'node:child_process';

import { exiftool } from '../../../../test-support/engine';
import { converted, joined, lavfi, make, save } from '../../../../test-support/timed';
import { concat, latin1, u16, u32 } from '../../containers/bytes';

const bare = make('bare.mp3', ...lavfi('sine=d=0.5'), '-id3v2_version', '0');

test('ID3v1 is Latin-1', async () => {
  const tag = save('tag', Buffer.from('TAGCafé Über'.padEnd(128, '\0'), 'latin1'));
  expect(exiftool((await converted(joined('old.mp3', bare, tag))).path).Title).toBe('Café Über');
});

test.each([
  ['UTF-8', Buffer.from('\x03Zoë\0Two')],
  ['UTF-16', Buffer.concat([Buffer.of(1), Buffer.from('\ufeffZoë\0\ufeffTwo\0', 'utf16le')])],
])('every artist of a list in %s is kept', async (_, body) => {
  const tag = concat([latin1('ID3\x04\0\0'), u32(body.length + 10), latin1('TPE1'), u32(body.length), u16(0), body]);
  expect(exiftool((await converted(joined('duet.mp3', save('tag', tag), bare), { format: 'mp3' })).path).Artist).toBe(
    'Zoë; Two',
  );
});

test('chapters keep their times in Opus', async () => {
  const chapter = (start, end, title) => `[CHAPTER]\nTIMEBASE=1/1000\nSTART=${start}\nEND=${end}\ntitle=${title}\n`;
  const list = save('chapters.txt', `;FFMETADATA1\n${chapter(0, 2700, 'One')}${chapter(2700, 4000, 'Two')}`);
  const { path } = await converted(make('book.m4a', ...lavfi('sine=d=4'), '-i', list), { format: 'opus' });
  const { chapters } = JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-of', 'json', '-show_chapters', path]));
  expect(chapters.map(({ start_time: start, tags }) => [Number(start), tags.title])).toEqual([
    [0, 'One'],
    [2.7, 'Two'],
  ]);
});
