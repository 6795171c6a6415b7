import * as fc from 'fast-check';

import { VIDEO_ENCODERS } from '../../codecs/video-encoders';
import { formatOf, FORMATS, type AudioFormat, type VideoFormat } from '../../model/formats';
import type { PictureRequest } from './auto-picture';
import { planAudioBudget } from './audio-budget';
import { planVideoBudget, type VideoBudget, type VideoTargetRequest } from './video-budget';

const SEEDED = { seed: 20270106, numRuns: 1000 };
const STEREO = { channels: 2, sampleRateHz: 48000, autoSampleRate: true };
const FULL_HD = { width: 1920, height: 1080 };

const encoderNamed = (id) => VIDEO_ENCODERS.find((row) => row.id === id);

const plan = (request: Partial<VideoTargetRequest>, picture: Partial<PictureRequest> = {}): VideoBudget => {
  const { size = FULL_HD, frameRate = 30 } = picture;
  const footage = { track: { ...size, frameRate } };
  return planVideoBudget({
    format: formatOf('mp4') as VideoFormat,
    targetBytes: 10e6,
    durationMs: 60_000,
    metadata: {},
    sound: STEREO,
    picture: {
      size,
      frameRate,
      footage,
      encoder: encoderNamed('x264'),
      autoSize: true,
      autoFrameRate: true,
      ...picture,
    },
    ...request,
  });
};

/** Plans for the target, or for the smallest size that its refusal names. */
function planOrRaise<T>(planFor: (targetBytes: number) => T, targetBytes: number): T {
  try {
    return planFor(targetBytes);
  } catch (error) {
    const named = error.fix.size.bytes;
    expect(named).toBeGreaterThan(targetBytes);
    return planFor(named);
  }
}

test('10 MB for a minute gives the streams just under 97%, at 630p', () => {
  const { kbps, audio, size, frameRate } = plan({});
  expect(audio?.kbps).toBe(128);
  expect(kbps).toBe(Math.floor(((10e6 * 8) / 1000 / 60) * 0.97) - 128);
  expect({ size, frameRate }).toEqual({ size: { width: 1120, height: 630 }, frameRate: 30 });
  expect(plan({ sound: undefined }).kbps).toBe(kbps + 128);
});

test('an encoder that needs more bits gets fewer pixels', () => {
  const heightWith = (id) => plan({}, { encoder: encoderNamed(id) }).size.height;
  expect(heightWith('h264-mediacodec-cbr')).toBeLessThan(heightWith('x264'));
});

test('long tags come out of the bitrate, counted as UTF-8', () => {
  const tagged = plan({ targetBytes: 4e6, metadata: { comment: '語'.repeat(50_000) } });
  expect(tagged.fixedBytes - plan({ targetBytes: 4e6 }).fixedBytes).toBeGreaterThanOrEqual(150_000);
  expect(tagged.estimatedBytes).toBeLessThan(4e6);
});

test('a starved video gives up pixels, frames and sound', () => {
  const starved = plan({ targetBytes: 700_000 }, { frameRate: 60 });
  expect(starved.size.height).toBeLessThanOrEqual(270);
  expect(starved.frameRate).toBe(30);
  expect(starved.audio).toEqual({ kbps: 16, sampleRateHz: 16000 });
});

test('an ordinary frame rate is halved only when even the smallest picture would fall apart', () => {
  const wide = { size: { width: 640, height: 272 }, frameRate: 25 };
  expect(plan({ targetBytes: 700_000 }, wide).frameRate).toBe(25);
  expect(plan({ targetBytes: 260_000 })).toMatchObject({ size: { height: 180 }, frameRate: 15 });
});

test('what the user set is kept', () => {
  const sound = { ...STEREO, autoSampleRate: false, fixedKbps: 192 };
  expect(plan({ targetBytes: 2e6, sound }, { frameRate: 60, autoSize: false, autoFrameRate: false })).toMatchObject({
    size: FULL_HD,
    frameRate: 60,
    audio: { kbps: 192, sampleRateHz: 48000 },
    minPictureScale: 1,
  });
});

test('a source that needed few bits keeps its pixels, and is not inflated', () => {
  const recordedAt = (kbps) => ({ footage: { track: { ...FULL_HD, frameRate: 30, kbps } } });
  expect(plan({ targetBytes: 3e6 }, recordedAt(600)).size).toEqual(FULL_HD);
  expect(plan({ targetBytes: 3e6 }, recordedAt(12_000)).size.height).toBeLessThan(720);
  expect(plan({ targetBytes: 100e6 }, recordedAt(600)).estimatedBytes).toBeLessThan(25e6);
});

const targets = fc.integer({ min: 0, max: 1000 }).map((step) => Math.round(100 * 1.015 ** step));
const durations = fc.integer({ min: 100, max: 3_600_000 });

test('a video plan fits, enlarges nothing and keeps the shape; a refusal names a target that works', () => {
  const side = fc.integer({ min: 16, max: 4096 });
  const pictures = fc.record({
    size: fc.record({ width: side, height: side }),
    frameRate: fc.constantFrom(5, 23.976, 30, 59.94, 240),
    autoSize: fc.boolean(),
    autoFrameRate: fc.boolean(),
  });
  fc.assert(
    fc.property(targets, durations, pictures, (target, durationMs, picture) => {
      const budget = planOrRaise((targetBytes) => plan({ targetBytes, durationMs }, picture), target);
      const { width, height } = budget.size;
      expect(budget.estimatedBytes).toBeLessThanOrEqual(budget.targetBytes);
      expect(budget.frameRate).toBeLessThanOrEqual(picture.frameRate);
      expect([width % 2, height % 2]).toEqual([0, 0]);
      expect(width).toBeLessThanOrEqual(picture.size.width);
      expect(Math.abs(width / picture.size.width - height / picture.size.height)).toBeLessThanOrEqual(
        2 / Math.min(picture.size.width, picture.size.height),
      );
    }),
    SEEDED,
  );
});

test('an audio plan fits at a bitrate that the encoder takes; a refusal names a target that works', () => {
  const formats = FORMATS.filter(
    (format): format is AudioFormat => format.kind === 'audio' && format.supportsTargetSize,
  );
  const sounds = fc.record({
    channels: fc.constantFrom(1, 2),
    sampleRateHz: fc.constantFrom(8000, 22050, 44100, 48000),
    autoSampleRate: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.constantFrom(...formats), targets, durations, sounds, (format, target, durationMs, sound) => {
      const budget = planOrRaise(
        (targetBytes) => planAudioBudget({ format, targetBytes, durationMs, sound, metadata: {} }),
        target,
      );
      expect(budget.estimatedBytes).toBeLessThanOrEqual(budget.targetBytes);
      expect(budget.sampleRateHz).toBeLessThanOrEqual(sound.sampleRateHz);
      if (format.id === 'mp3' && budget.sampleRateHz >= 32000) expect(budget.kbps).toBeGreaterThanOrEqual(32);
    }),
    SEEDED,
  );
});
