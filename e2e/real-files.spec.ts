import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { expect, test } from '@playwright/test';

import { ffmpeg, ffprobe } from '../test-support/tools';
import { button, convertAndSave, openApp, pickFile, shown } from './app';
import { difference } from './judge';

// MEDIA_DIR names a folder of real files. Its manifest.json lists each file, kind, width, height, durationMs, hasAudio.
const mediaDir = process.env.MEDIA_DIR && resolve(process.env.MEDIA_DIR);
const manifest = mediaDir ? JSON.parse(readFileSync(join(mediaDir, 'manifest.json'), 'utf8')) : [];

const VISITS = 4;

if (!mediaDir) test.skip('real files convert: set MEDIA_DIR to run this', () => {});

async function expectPicturePreview(page) {
  const pictures = page
    .locator('img[alt^="Preview"], [aria-label^="Preview"] :is(img, video)')
    .filter({ visible: true });
  const isDrawn = () => pictures.evaluateAll((all) => all.some((one) => (one.videoWidth ?? one.naturalWidth) > 0));
  await expect.poll(isDrawn).toBe(true);
}

/** The same conversion on the system's FFmpeg, which shares no decoder or encoder build with the browser's. */
function convertInNode(source) {
  const [program, ...start] = process.env.BUNDLE ? ['node', process.env.BUNDLE] : ['npm', 'run', '-s', 'convert', '--'];
  const args = [...start, source, test.info().outputPath('node')];
  return JSON.parse(execFileSync(program, args, { encoding: 'utf8' })).outputUri;
}

function judgePicture(saved, { width, height }) {
  const facts = execFileSync('convert', [saved, '-auto-orient', '-format', '%m %w %h', 'info:'], { encoding: 'utf8' });
  expect(facts).toBe(`JPEG ${width} ${height}`);
}

/** All sound but Apple's spatial track, which has no decoder, and all subtitles that hold text. */
function codecsKeptBesideVideo(source, streams) {
  const sounds = streams.filter((stream) => stream.codec_type === 'audio' && stream.codec_tag_string !== 'apac');
  const texts = streams.filter(
    ({ index, codec_name: codec }) =>
      /^(subrip|mov_text|webvtt|ass)$/.test(codec) && ffmpeg('-i', source, '-map', `0:${index}`, '-f', 'srt', '-'),
  );
  return [...sounds.map(() => 'aac'), ...texts.map(() => 'mov_text')];
}

function judgeTimed(saved, known) {
  ffmpeg('-xerror', '-i', saved, '-f', 'null', '-');
  const { streams, format } = ffprobe(saved);
  const source = join(mediaDir, known.file);
  const { streams: original } = ffprobe(source);
  const covers = original.filter((stream) => stream.disposition.attached_pic).map((stream) => stream.codec_name);
  const codecs = known.width ? ['h264', ...codecsKeptBesideVideo(source, original)] : ['aac', ...covers];
  expect(streams.map((stream) => stream.codec_name)).toEqual(codecs);
  // Subtitles can outlast the picture.
  if (!original.some((stream) => stream.codec_type === 'subtitle')) {
    expect(Math.abs(format.duration * 1000 - known.durationMs)).toBeLessThan(300);
  }
  if (!known.width) return;
  const [{ width, height, pix_fmt: pixelFormat, side_data_list: sideData = [] }] = streams;
  const isTurned = sideData.some(({ rotation }) => Math.abs(rotation) === 90);
  expect(pixelFormat).toMatch(/^yuvj?420p$/);
  expect((isTurned ? height / width : width / height) / (known.width / known.height)).toBeCloseTo(1, 1);
}

async function previewAndConvert(page, known) {
  const source = join(mediaDir, known.file);
  await pickFile(page, source);
  if (known.file.endsWith('.avif')) return shown(page, /AVIF pictures can't be read/);

  if (known.width) await expectPicturePreview(page);
  else await expect(page.getByRole('img', { name: 'Waveform' }).filter({ visible: true })).toBeVisible();
  await button(page, 'Next').click();
  const saved = await convertAndSave(page);

  if (known.durationMs) judgeTimed(saved, known);
  else judgePicture(saved, known);
  if (known.width) {
    await expectPicturePreview(page);
    expect(difference(convertInNode(source), saved)).toBeLessThan(5);
  }
  await button(page, 'Done').click();
}

// A visit takes several files, since loading and warming the engine costs more than most conversions.
for (let visit = 0; visit < Math.min(VISITS, manifest.length); visit++) {
  test(`real files are previewed and converted, part ${visit + 1}`, async ({ page }) => {
    test.setTimeout(600_000);
    await openApp(page);
    for (const known of manifest.filter((_file, index) => index % VISITS === visit)) {
      await test.step(known.file, () => previewAndConvert(page, known));
    }
  });
}
