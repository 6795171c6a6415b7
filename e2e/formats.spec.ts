import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { ffprobe } from '../test-support/tools';
import { choose, convertAndSave, fixture, openOutputSettings, pattern, tone } from './app';
import { difference } from './judge';

function decodeHeic(path) {
  execFileSync('heif-convert', [path, `${path}.png`]);
  return `${path}.png`;
}

const picture = (name) => fixture(name, ...pattern('size=640x480'), '-frames:v', '1');

for (const [label, extension, codec] of [
  ['JPEG', 'jpg', 'mjpeg'],
  ['PNG', 'png', 'png'],
  ['HEIC', 'heic', 'png'],
  ['WebP', 'webp', 'webp'],
  ['TIFF', 'tiff', 'tiff'],
]) {
  test(`a picture becomes ${label}`, async ({ page }) => {
    const source = picture('picture.bmp');
    await openOutputSettings(page, source);
    await choose(page, label);
    const saved = await convertAndSave(page);
    expect(saved).toMatch(new RegExp(`picture\\.${extension}$`));
    const decodable = extension === 'heic' ? decodeHeic(saved) : saved;
    expect(ffprobe(decodable).streams).toMatchObject([{ codec_name: codec, width: 640, height: 480 }]);
    expect(difference(source, decodable)).toBeLessThan(6);
  });
}

for (const [choices, extension, video, audio] of [
  [['MP4', 'H.264'], 'mp4', 'h264', 'aac'],
  [['MP4', 'HEVC'], 'mp4', 'hevc', 'aac'],
  [['MOV'], 'mov', 'h264', 'aac'],
  [['WebM'], 'webm', 'vp9', 'opus'],
]) {
  test(`a video becomes ${choices.join(' with ')}`, async ({ page }) => {
    const source = fixture('clip.mkv', ...pattern('size=320x240:d=2'), ...tone(2), '-c:v', 'mpeg4', '-q:v', '2');
    await openOutputSettings(page, source);
    for (const name of choices) await choose(page, name);
    const saved = await convertAndSave(page);
    expect(saved).toMatch(new RegExp(`clip\\.${extension}$`));
    const { streams, format } = ffprobe(saved);
    expect(streams).toMatchObject([{ codec_name: video, width: 320, height: 240 }, { codec_name: audio }]);
    expect(Math.abs(format.duration - 2)).toBeLessThan(0.15);
    expect(difference(source, saved)).toBeLessThan(6);
  });
}

for (const [label, extension, codec] of [
  ['M4A', 'm4a', 'aac'],
  ['AAC', 'aac', 'aac'],
  ['WAV', 'wav', 'pcm_s16le'],
  ['MP3', 'mp3', 'mp3'],
  ['FLAC', 'flac', 'flac'],
  ['Ogg Vorbis', 'ogg', 'vorbis'],
  ['Opus', 'opus', 'opus'],
]) {
  test(`a sound becomes ${label}`, async ({ page }) => {
    await openOutputSettings(page, fixture('sound.aiff', ...tone(2), '-ac', '2'));
    await choose(page, label);
    const saved = await convertAndSave(page);
    expect(saved).toMatch(new RegExp(`sound\\.${extension}$`));
    expect(ffprobe(saved).streams).toMatchObject([{ codec_name: codec, channels: 2 }]);
    expect(Math.abs(ffprobe(fixture('decoded.wav', '-i', saved)).format.duration - 2)).toBeLessThan(0.1);
  });
}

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
