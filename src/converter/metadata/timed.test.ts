import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exiftool, ffmpeg, ffprobe, tempDir } from '../../../test-support/engine';
import { type AudioFormat, FORMATS, formatOf, type VideoFormat } from '../formats';
import type { Metadata } from '../types';
import { canHoldTag } from './support';
import { readTimedTags, timedTagArgs } from './timed';

type TimedFormat = VideoFormat | AudioFormat;

const TIMED = FORMATS.filter((format): format is TimedFormat => format.kind !== 'image');
const ENCODERS = {
  aac: 'aac',
  pcm: 'pcm_s16le',
  mp3: 'libmp3lame',
  flac: 'flac',
  vorbis: 'libvorbis',
  opus: 'libopus',
};
const TONE = ['-f', 'lavfi', '-i', 'sine=d=0.2:r=48000'];
const ALL: Metadata = {
  location: '-33.8568, 151.2153',
  date: '2024-05-01 13:45:10+02:00',
  title: 'Été = 夏; "one"',
  artist: 'Ada',
  album: 'Summer',
  albumArtist: 'Various',
  composer: 'Bach',
  genre: 'Jazz',
  track: '3',
  disc: '1',
  description: 'By the harbour',
  comment: 'Two\nlines',
  lyrics: 'La la',
  keywords: 'sea, boats',
  copyright: '© Ada',
  make: 'Maker',
  model: 'Model 9',
  software: '18.1',
};

function write(format: TimedFormat, metadata: Metadata, input = [...TONE, '-c:a', ENCODERS[format.audioCodec]]) {
  const path = join(tempDir(), `out.${format.extension}`);
  const { args, movflags } = timedTagArgs(format, metadata);
  ffmpeg(...input, ...args, ...movflags.flatMap((flag) => ['-movflags', flag]), '-f', format.muxer, path);
  return path;
}

const heldBy = (format: TimedFormat, metadata: Metadata) =>
  Object.fromEntries(Object.entries(metadata).filter(([key]) => canHoldTag(format.id, key)));

test.each(TIMED)('$id gives back exactly the rows that it says it can hold', (format) => {
  expect(readTimedTags(ffprobe(write(format, ALL)))).toEqual(heldBy(format, ALL));
});

test('MP4 without a camera keeps every row in its usual tag list', () => {
  const { make, model, software, ...rest } = ALL;
  const path = write(formatOf('mp4') as TimedFormat, rest);
  expect(readTimedTags(ffprobe(path))).toEqual(rest);
  expect(readFileSync(path).includes('\xa9nam', 0, 'latin1')).toBe(true);
});

test.each(['mp4', 'mov', 'm4a'] as const)('exiftool finds the location, date and title in %s', (id) => {
  const tags = exiftool(write(formatOf(id) as TimedFormat, ALL));
  expect(tags).toMatchObject({ Title: ALL.title, Artist: 'Ada', CreateDate: '2024:05:01 11:45:10' });
  expect(tags.GPSLatitude).toBeCloseTo(-33.8568, 4);
  expect(tags.GPSLongitude).toBeCloseTo(151.2153, 4);
  if (id !== 'm4a') expect(tags).toMatchObject({ Make: 'Maker', Model: 'Model 9' });
});

describe('a stream copy of a tagged clip', () => {
  const mp4 = formatOf('mp4') as TimedFormat;
  let copy: string[];
  beforeAll(() => {
    copy = ['-i', write(mp4, ALL, [...TONE, '-f', 'lavfi', '-i', 'color=s=32x32:d=0.2']), '-c', 'copy'];
  });

  test.each(['mp4', 'mov'] as const)('keeps nothing in %s when the metadata is empty', (id) => {
    const path = write(formatOf(id) as TimedFormat, {}, copy);
    expect(readTimedTags(ffprobe(path))).toEqual({});
    expect(JSON.stringify(Object.entries(exiftool(path)))).not.toMatch(/GPS|Location|Maker|Model|2024:05/);
  });

  test('loses every copy of a removed row', () => {
    const { location, ...rest } = ALL;
    const tags = exiftool(write(mp4, rest, copy));
    expect(Object.keys(tags).join()).not.toMatch(/GPS|Location/);
    expect(tags.Make).toBe('Maker');
  });
});

test("reads Apple's and Android's names as one row for each fact", () => {
  const apple = {
    creation_time: '2023-09-22T16:34:05.000000Z',
    'com.apple.quicktime.creationdate': '2023-09-22T18:34:05+0200',
    'com.apple.quicktime.location.ISO6709': '+52.4597+013.3220+051.178/',
  };
  const android = { 'location-eng': '+27.2939+112.6932/', 'com.android.model': 'Pixel 8', major_brand: 'mp42' };
  const streams = [{ codec_type: 'audio', tags: { title: 'Commentary' } }];
  expect(readTimedTags({ format: { tags: apple }, streams })).toEqual({
    location: '52.4597, 13.322',
    date: '2023-09-22 18:34:05+02:00',
  });
  expect(readTimedTags({ format: { tags: android } })).toEqual({ location: '27.2939, 112.6932', model: 'Pixel 8' });
});
