import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import { button, choose, chooseIn, convertAndSave, fixture, openOutputSettings, pattern, tone } from './app';
import { difference } from './judge';

function decodeHeic(path) {
  execFileSync('heif-convert', [path, `${path}.png`]);
  return `${path}.png`;
}

/** One visit for all the formats of a kind, since loading the engine costs more than these conversions. */
async function convertToEach(page, source, formats, judge) {
  await openOutputSettings(page, source);
  for (const [label, extension, expected] of formats) {
    await test.step(label, async () => {
      const [format, codec] = label.split(' with ');
      await choose(page, format);
      if (codec) await chooseIn(page, 'Codec', codec);
      const saved = await convertAndSave(page);
      expect(saved).toMatch(new RegExp(`source( \\(2\\))?\\.${extension}$`));
      judge(saved, expected);
      await button(page, 'Convert again').click();
    });
  }
}

test('a picture becomes each picture format', async ({ page }) => {
  const source = fixture('source.bmp', ...pattern('size=640x480'), '-frames:v', '1');
  const formats = [
    ['JPEG', 'jpg', 'mjpeg'],
    ['PNG', 'png', 'png'],
    ['HEIC', 'heic', 'png'],
    ['WebP', 'webp', 'webp'],
    ['TIFF', 'tiff', 'tiff'],
  ];
  await convertToEach(page, source, formats, (saved, codec) => {
    const decodable = saved.endsWith('.heic') ? decodeHeic(saved) : saved;
    expect(ffprobe(decodable).streams).toMatchObject([{ codec_name: codec, width: 640, height: 480 }]);
    expect(difference(source, decodable)).toBeLessThan(6);
  });
});

test('a video becomes each video format', async ({ page }) => {
  const source = fixture('source.mkv', ...pattern('size=320x240:d=2'), ...tone(2), '-c:v', 'mpeg4', '-q:v', '2');
  const formats = [
    ['MOV', 'mov', ['h264', 'aac']],
    ['MP4 with H.264', 'mp4', ['h264', 'aac']],
    ['MP4 with HEVC', 'mp4', ['hevc', 'aac']],
    ['WebM', 'webm', ['vp9', 'opus']],
    ['GIF', 'gif', ['gif']],
  ];
  await convertToEach(page, source, formats, (saved, codecs) => {
    const { streams, format } = ffprobe(saved);
    expect(streams.map((stream) => stream.codec_name)).toEqual(codecs);
    expect(streams[0]).toMatchObject({ width: 320, height: 240 });
    expect(Math.abs(format.duration - 2)).toBeLessThan(0.15);
    expect(difference(source, saved)).toBeLessThan(6);
  });
});

test('a sound becomes each sound format', async ({ page }) => {
  const formats = [
    ['M4A', 'm4a', 'aac'],
    ['AAC', 'aac', 'aac'],
    ['WAV', 'wav', 'pcm_s16le'],
    ['MP3', 'mp3', 'mp3'],
    ['FLAC', 'flac', 'flac'],
    ['Ogg Vorbis', 'ogg', 'vorbis'],
    ['Opus', 'opus', 'opus'],
  ];
  await convertToEach(page, fixture('source.aiff', ...tone(2), '-ac', '2'), formats, (saved, codec) => {
    expect(ffprobe(saved).streams).toMatchObject([{ codec_name: codec, channels: 2 }]);
    expect(Math.abs(ffprobe(fixture('decoded.wav', '-y', '-i', saved)).format.duration - 2)).toBeLessThan(0.1);
  });
});

test('check 2: a 3 MB HEIC photo becomes a JPEG, with both sizes and the change shown', async ({ page }) => {
  const original = fixture('photo.png', ...pattern('size=4032x3024'), '-vf', 'noise=alls=9', '-frames:v', '1');
  const source = test.info().outputPath('photo.heic');
  execFileSync('heif-enc', ['-q', '56', '-p', 'preset=ultrafast', original, '-o', source]);
  expect(statSync(source).size / 3e6).toBeCloseTo(1, 0);
  await openOutputSettings(page, source, 'Photos');
  await choose(page, 'JPEG');
  const saved = await convertAndSave(page);
  expect(ffprobe(saved).streams).toMatchObject([{ codec_name: 'mjpeg', width: 4032, height: 3024 }]);
  expect(difference(original, saved)).toBeLessThan(6);
  const visible = (text) => page.getByText(text).filter({ visible: true });
  await expect(visible('photo.jpg').first()).toBeVisible();
  await expect(visible(/\d+% (smaller|larger)/)).toBeVisible();
  for (const path of [source, saved]) {
    await expect(visible(`${Number((statSync(path).size / 1e6).toPrecision(3))} MB`).first()).toBeVisible();
  }
});

test('an AV1 video becomes H.264', async ({ page }) => {
  const av1 = ['-c:v', 'libsvtav1', '-preset', '12', '-c:a', 'libopus'];
  const source = fixture('av1.webm', ...pattern('size=320x240:d=2'), ...tone(2), ...av1);
  await openOutputSettings(page, source);
  const saved = await convertAndSave(page);
  const { streams, format } = ffprobe(saved);
  expect(streams).toMatchObject([{ codec_name: 'h264', width: 320, height: 240 }, { codec_name: 'aac' }]);
  expect(Math.abs(format.duration - 2)).toBeLessThan(0.15);
  expect(difference(source, saved)).toBeLessThan(8);
});
