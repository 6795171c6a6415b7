import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { convertFile, exiftool, probeFile, ffmpeg, ffprobe, tempDir } from '../../../../test-support/engine';
import { FORMATS, type AudioFormat, type VideoFormat } from '../../model/formats';
import type { Metadata } from '../../model/types';
import { canHoldTag } from '../kept';
import { metadataProblem } from '../keys';
import { readTimedTags } from './read';
import { timedTagArgs } from './write';

type TimedFormat = VideoFormat | AudioFormat;

const TIMED = FORMATS.filter((format): format is TimedFormat => 'muxer' in format);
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
  ...{ altitude: '25.5', accuracy: '14.8', compilation: '1', grouping: 'Suite', bpm: '120', publisher: 'Label' },
  ...{ isrc: 'GBAYE0601498', encodedBy: 'Ada', MUSICBRAINZ_ALBUMID: 'f5093c06' },
};

function fixture(name: string, ...args: string[]): string {
  const path = join(tempDir(), name);
  ffmpeg(...args, path);
  return path;
}
const tagged = (tags: Metadata) => Object.entries(tags).flatMap(([name, value]) => ['-metadata', `${name}=${value}`]);
const clip = fixture('clip.mp4', ...TONE, '-f', 'lavfi', '-i', 'color=s=32x32:d=0.2');

async function convert(source: string, output: object, edit = {}) {
  const job = await convertFile(source, { output, edit });
  expect(job.error).toBeUndefined();
  return { path: job.outputUri, encodes: job.encodes, rows: (await probeFile(job.outputUri)).metadata };
}

test.each(TIMED)('$id gives back exactly the rows that it says it can hold, also to exiftool', async (format) => {
  const { path, rows } = await convert(clip, { format: format.id, metadata: ALL });
  expect(rows).toEqual(Object.fromEntries(Object.entries(ALL).filter(([key]) => canHoldTag(format, key))));

  const tags = exiftool(path);
  expect(tags.Artist).toBe('Ada');
  expect(tags.Comment ?? tags.Description).toBe(ALL.comment);
  if (rows.lyrics) expect(tags.Lyrics).toBe(ALL.lyrics);
});

test('MP4 without a camera keeps every row in its usual tag list', async () => {
  const { make, model, software, accuracy, ...rest } = ALL;
  const { path, rows } = await convert(clip, { format: 'mp4', metadata: rest });
  expect(rows).toMatchObject({ title: ALL.title, location: ALL.location, lyrics: ALL.lyrics });
  expect(readFileSync(path).includes('\xa9nam', 0, 'latin1')).toBe(true);
});

test.each(['mp4', 'mov', 'm4a'])('exiftool finds the location, date and title in %s', async (format) => {
  const tags = exiftool((await convert(clip, { format, metadata: ALL })).path);
  expect(tags).toMatchObject({ Title: ALL.title, CreateDate: '2024:05:01 11:45:10', GPSAltitude: 25.5 });
  expect(tags.GPSLatitude).toBeCloseTo(-33.8568, 4);
  expect(tags.GPSLongitude).toBeCloseTo(151.2153, 4);
  if (format !== 'm4a') expect(tags).toMatchObject({ Make: 'Maker', Model: 'Model 9' });
});

describe('a stream copy of a tagged clip', () => {
  let source: { path: string; rows: Metadata };
  beforeAll(async () => {
    source = await convert(clip, { format: 'mp4', metadata: ALL });
  });

  test.each(['mp4', 'mov'])('keeps nothing in %s when the metadata is empty', async (format) => {
    const { path, rows, encodes } = await convert(source.path, { format, metadata: {} });
    expect([rows, encodes]).toEqual([{}, 0]);
    expect(JSON.stringify(Object.entries(exiftool(path)))).not.toMatch(/GPS|Location|Maker|Model|2024:05/);
  });

  test.each([
    ['location', /GPS|Location/],
    ['date', /2024/],
  ])('loses every copy of its %s', async (removed, copies) => {
    const { [removed]: _, ...rest } = source.rows;
    const { path, encodes } = await convert(source.path, { format: 'mp4', metadata: rest });
    const tags = exiftool(path);
    expect(JSON.stringify(tags)).not.toMatch(copies);
    expect([tags.Make, encodes]).toEqual(['Maker', 0]);
  });
});

describe('a tagged album track', () => {
  const custom = { REPLAYGAIN_TRACK_GAIN: '-6.5 dB', 'MusicBrainz Album Id': 'f5093c06', LABEL: 'Blue', TRACK: 'A1' };
  const chapters = join(tempDir(), 'chapters.txt');
  writeFileSync(chapters, ';FFMETADATA1\n[CHAPTER]\nTIMEBASE=1/1000\nSTART=0\nEND=900\ntitle=Opening\n');
  const song = fixture(
    'song.mp3',
    ...[
      '-f',
      'lavfi',
      '-i',
      'anoisesrc=d=3',
      '-i',
      fixture('cover.jpg', '-f', 'lavfi', '-i', 'color=s=48x48', '-frames:v', '1'),
    ],
    ...[
      '-i',
      chapters,
      '-map',
      '0',
      '-map',
      '1',
      '-c:v',
      'copy',
      '-b:a',
      '128k',
      ...tagged({ ...custom, iTunSMPB: '0' }),
    ],
  );
  const cover = 'JPEG, 48 × 48';

  test('is copied with its custom tags, cover and chapters', async () => {
    const { path, rows, encodes } = await convert(song, { format: 'mp3' });
    expect(rows).toEqual({ ...custom, cover, chapters: '1 chapter' });
    expect([exiftool(path).PictureType, encodes]).toEqual([3, 0]);
  });

  test.each(TIMED.filter(({ kind }) => kind === 'audio'))('takes to $id what its row promises', async (format) => {
    const { path, rows } = await convert(song, { format: format.id });
    for (const key of ['cover', 'chapters', 'REPLAYGAIN_TRACK_GAIN'])
      expect([key, key in rows]).toEqual([key, canHoldTag(format, key)]);
    expect(readFileSync(path).includes('Opening')).toBe(canHoldTag(format, 'chapters'));
  });

  test.each(['mp3', 'm4a', 'flac'])(
    'keeps its cover in %s through an edit, but not what the edit outdates',
    async (format) => {
      const { rows } = await convert(song, { format }, { trimStartMs: 1500, trimEndMs: 2500, volume: 0.5 });
      expect([rows.cover, rows.chapters, rows.REPLAYGAIN_TRACK_GAIN]).toEqual([cover, undefined, undefined]);
    },
  );

  test('loses them all to Remove all, and its cover to a target size', async () => {
    const { path, rows } = await convert(song, { format: 'mp3', metadata: {} });
    expect([rows, ffprobe(path).streams.length]).toEqual([{}, 1]);
    expect((await convert(song, { format: 'mp3', targetSizeBytes: 30_000 })).rows.cover).toBeUndefined();
  });
});

test("a field recorder's WAV keeps its time of day and its timecode", async () => {
  const bext = { origination_date: '2019-08-26', origination_time: '15:01:56', time_reference: '2597729601' };
  const { rows } = await convert(fixture('take.wav', ...TONE, ...tagged(bext), '-write_bext', '1'), { format: 'wav' });
  expect(rows).toEqual({ date: '2019-08-26 15:01:56', time_reference: '2597729601' });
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
    altitude: '51.178',
    date: '2023-09-22 18:34:05+02:00',
  });
  expect(readTimedTags({ format: { tags: android } })).toEqual({ location: '27.2939, 112.6932', model: 'Pixel 8' });
});

test('whatever tags a file has, its rows can be written unedited', () => {
  const name = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('date', 'location', 'track', 'cover', 'city'));
  const value = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('9'.repeat(50_000)), fc.nat());
  const property = fc.property(fc.dictionary(name, value), fc.constantFrom(...TIMED), (tags, format) => {
    const rows = readTimedTags({ format: { tags } });
    expect(Object.entries(rows).filter(([key, text]) => metadataProblem(key, text))).toEqual([]);
    expect(timedTagArgs(format, rows).join()).not.toMatch(/\0|attached_pic/);
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
