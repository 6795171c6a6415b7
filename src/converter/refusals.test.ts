import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import { nodeFFmpeg } from '@/platform/node/ffmpeg';

import { convertFile, ffmpeg, probeFile, scratchDir, tempDir } from '../../test-support/engine';
import { integers } from './containers/bytes';
import { isUnsupported } from './model/failure';

const PICTURE = ['-f', 'lavfi', '-i', 'testsrc2=s=320x180:d=4'];
const NOISE = ['-f', 'lavfi', '-i', 'anoisesrc=d=8'];

function generate(name, ...args) {
  const path = join(tempDir(), name);
  ffmpeg(...args, path);
  return readFileSync(path);
}

/** The name never tells the truth. */
function save(content) {
  const path = join(tempDir(), 'file.mp4');
  writeFileSync(path, content, 'latin1');
  return path;
}

/** A TIFF header whose first directory has these tags. */
function tiff(tags) {
  const entries = Object.entries(tags).flatMap(([tag, value]) => [Number(tag), 4, 1, 0, value, 0]);
  return integers([0x4949, 42, 8, 0, entries.length / 6, ...entries, 0, 0], 2, true);
}

afterEach(() => {
  jest.restoreAllMocks();
  expect(readdirSync(scratchDir)).toEqual([]);
});

async function refusalOf(content) {
  const launches = [jest.spyOn(nodeFFmpeg, 'run'), jest.spyOn(nodeFFmpeg, 'probe')];
  const error = await probeFile(save(content)).catch((refusal) => refusal);
  for (const launch of launches) expect(launch).not.toHaveBeenCalled();
  return error;
}

test.each([
  ['This file is empty', ''],
  ['Text files', 'Notes from the caf\xc3\xa9,\r\nnot a video.'],
  ['PDF files', '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n'],
  ['ZIP archives', zipSync({ 'song.mp3': generate('song.mp3', ...NOISE) }, { level: 0 })],
  ['SVG drawings', '<?xml version="1.0"?>\n<!-- Logo -->\n<svg width="1" height="1"/>'],
  ['Web pages', '\n<!DOCTYPE html><html><body><svg/></body></html>'],
  ['JPEG XL', '\xff\x0a\xfa\x1f'],
  ['JPEG XL', '\0\0\0\x0cJXL \r\n\x87\n'],
  ['JPEG 2000', generate('picture.jp2', ...PICTURE, '-frames:v', '1')],
  ['Playlists', '#EXTM3U\nclip.ts\n'],
  ['Camera RAW', 'FUJIFILMCCD-RAW 0201'],
  ['Camera RAW', generate('canon.mp4', ...PICTURE, '-frames:v', '1', '-brand', 'crx ')],
  ['Camera RAW', tiff({ 254: 1, 256: 160, 257: 120, 262: 2, 330: 1000 })],
  ['Camera RAW', tiff({ 256: 6000, 257: 4000, 262: 32803 })],
  ['Camera RAW', tiff({ 256: 160, 257: 120, 50706: 1 })],
])('%#: refused without FFmpeg, as "%s"', async (name, content) => {
  const error = await refusalOf(content);
  expect(isUnsupported(error)).toBe(true);
  expect(error.message).toContain(name);
});

test('a picture over the pixel limit is refused without FFmpeg, as a limit', async () => {
  const error = await refusalOf(tiff({ 256: 20_000, 257: 20_000 }));
  expect(error.code).toBe('tooManyPixels');
  expect(error.message).toContain('250 megapixels');
});

test('the pixel limit holds for a GIF too', async () => {
  const gif = generate('small.gif', ...PICTURE, '-frames:v', '2');
  gif.set(integers([16_000, 16_000], 2, true), 6);
  await expect(probeFile(save(gif))).rejects.toThrow('250 megapixels');
});

test('unknown bytes are refused in plain words', async () => {
  await expect(probeFile(save('\0\x01\x02\x03'.repeat(100)))).rejects.toMatchObject({ code: 'notMedia' });
});

test('a playlist that starts like no other still opens nothing', async () => {
  const clip = save(generate('clip.ts', ...PICTURE));
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXTINF:4,\n${clip}\n#EXT-X-ENDLIST\n`;
  const id3 = `ID3\x04\0\0\0\0\0\x0a${'\0'.repeat(10)}`;
  await expect(probeFile(save(id3 + playlist))).rejects.toMatchObject({ code: 'notMedia' });
});

test('a video that was cut off before its index is called incomplete', async () => {
  await expect(probeFile(save(generate('clip.mp4', ...PICTURE).subarray(0, 30_000)))).rejects.toThrow('incomplete');
});

test('silence is no damage', async () => {
  const silence = save(generate('silence.wav', '-f', 'lavfi', '-i', 'anullsrc=d=2'));
  expect((await convertFile(silence, { output: { format: 'wav' } })).status).toBe('succeeded');
});
