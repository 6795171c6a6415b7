import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { convertFile, ffmpeg, ffprobe, tempDir } from '../../../../test-support/engine';

const dir = tempDir();
const TAGS = ['-GPSLatitude=48.85', '-GPSLatitudeRef=N', '-Make=SecretMaker', '-DateTimeOriginal=2019:08:26 15:01:56'];

function songWithCover(extension) {
  const [cover, song] = [join(dir, `cover.${extension}`), join(tempDir(), 'song.mp3')];
  ffmpeg('-y', '-f', 'lavfi', '-i', 'testsrc2=s=96x96', '-frames:v', '1', cover);
  execFileSync('exiftool', ['-overwrite_original', ...TAGS, cover]);
  ffmpeg('-f', 'lavfi', '-i', 'sine=d=1', '-i', cover, '-map', '0', '-map', '1', '-c:v', 'copy', song);
  return song;
}

/** Blanks the first copy of `mark`, which is in the cover: that comes before the sound. */
function without(mark, song) {
  writeFileSync(song, readFileSync(song, 'latin1').replace(mark, '\0'.repeat(mark.length)), 'latin1');
  return song;
}

const pixelsOf = (path) => execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-map', '0:v', '-f', 'md5', '-']);
const coverOf = (path) =>
  execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-map', '0:v', '-c', 'copy', '-f', 'image2pipe', '-']);

test.each([
  ['jpg', 'mp3'],
  ['jpg', 'm4a'],
  ['png', 'flac'],
])('a %s cover keeps its pixels in %s, and loses the tags inside it', async (extension, format) => {
  const song = songWithCover(extension);
  const { outputUri, error } = await convertFile(song, { output: { format } });
  expect(error).toBeUndefined();
  const tagsIn = (path) => execFileSync('exiftool', ['-s', '-'], { input: coverOf(path), encoding: 'utf8' });
  expect(tagsIn(song)).toMatch(/GPSLatitude/);
  expect(tagsIn(outputUri)).not.toMatch(/GPS|SecretMaker|2019:08/);
  expect(pixelsOf(outputUri)).toEqual(pixelsOf(song));
});

test('a JPEG cover without its end marker is kept', async () => {
  const job = await convertFile(without('\xff\xd9', songWithCover('jpg')), { output: { format: 'mp3' } });
  expect(ffprobe(job.outputUri).streams.map((stream) => stream.codec_name)).toEqual(['mp3', 'mjpeg']);
});

test('a cover that cannot be cleaned is named as the reason', async () => {
  const song = without('IEND', songWithCover('png'));
  expect((await convertFile(song, { output: { format: 'mp3' } })).error).toMatch(/Remove the Cover art row/);
});
