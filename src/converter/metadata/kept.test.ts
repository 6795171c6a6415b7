import { NO_EDITS } from '../model/edit';
import { KEEP_TAGS, recipeFor, REMOVE_TAGS } from '../model/recipe';
import { keptTags, whyLeftOut } from './kept';
import { locationIn, revealsLocation } from './keys';
import { editTag, policyFor, removeLocation, removeTag, restoreTag, tagsUnder } from './policy';

const place = { location: '1, 2', city: 'Oslo', altitude: '35', 'com.maker.gps': '1 2' };
const time = { date: '2024-05-01 13:45:10', modified: '2024-06-01' };
const rows = { ...place, ...time, gpsTime: '2024-05-01', make: 'Maker', panorama: 'Whole sphere' };

const under = (tags, { format = 'png', edit = {}, source = rows, choices = {} } = {}) => ({
  source: { metadata: source, width: 40, height: 30, image: { container: 'png' } },
  edit: { ...NO_EDITS, ...edit },
  recipe: recipeFor(format, { tags, ...choices }),
});
const request = (metadata, options) => under(policyFor(metadata), options);

test('every row is kept by default', () => {
  expect(keptTags(request(rows))).toEqual(rows);
});

test.each([
  ['location', time],
  ['date', place],
])('removing or blanking the %s takes the rows that give it away', (key, others) => {
  const left = { ...others, make: 'Maker', panorama: 'Whole sphere' };
  expect(tagsUnder(removeTag(KEEP_TAGS, key), rows)).toEqual(left);
  expect(keptTags(request({ ...rows, [key]: ' ' }))).toEqual(left);
});

test('a new location keeps the place names beside it, but not the folded rows of the old one', () => {
  const moved = request({ ...rows, location: '3, 4' });
  expect(whyLeftOut(moved, 'city')).toBeUndefined();
  expect(whyLeftOut(moved, 'altitude')).toMatch(/location is changed/);
  expect(whyLeftOut(request({ ...rows, location: '1.0; 2.0' }), 'altitude')).toBeUndefined();
});

test('a place name stays when the user typed it, or when the file had no coordinates', () => {
  expect(keptTags(request({ city: 'Bergen' }))).toEqual({ city: 'Bergen' });
  expect(keptTags(request({ city: 'Oslo' }, { source: { city: 'Oslo' } }))).toEqual({ city: 'Oslo' });
});

test('a row is marked when the format or an edit leaves it out', () => {
  expect(whyLeftOut(request(rows, { format: 'mp3' }), 'location')).toMatch(/MP3 can't hold/);
  expect(whyLeftOut(request(rows, { edit: { rotation: 90 } }), 'panorama')).toMatch(/rotated/);
  expect(whyLeftOut(request({ cover: 'Any' }, { format: 'mp3' }), 'cover')).toMatch(/has none/);
});

test('a custom tag that names a position counts as a location', () => {
  expect(revealsLocation({ GPS_LAT: '1' })).toBe(true);
  expect(revealsLocation({ TRANSLATOR: 'Ada', REPLACEMENT: 'x' })).toBe(false);
});

test('what a receiver records without coordinates is no location, and unread rows may hold one', () => {
  expect(locationIn({ altitude: '2', direction: '72', speed: '0', gpsTime: '2023-10-06' })).toBe('none');
  expect(['subtitles', 'motionClip'].map((key) => locationIn({ [key]: 'Any' }))).toEqual(['possible', 'possible']);
});

test('an explicit list is the whole list, in any file', () => {
  expect(tagsUnder(policyFor({ make: 'Maker', title: 'New' }), { ...rows, serial: '42' })).toEqual({
    make: 'Maker',
    title: 'New',
  });
});

describe('editing a policy', () => {
  test('removes the location from a file with no coordinates, also where a place was typed', () => {
    const policy = removeLocation(editTag(KEEP_TAGS, 'city', 'Bergen'));
    const source = { city: 'Oslo', GPS_LAT: '1', motionClip: '2 MB', make: 'Maker' };
    expect(keptTags(under(policy, { source }))).toEqual({ make: 'Maker' });
  });

  test('restores a row with those that went with it', () => {
    expect(keptTags(under(restoreTag(removeLocation(KEEP_TAGS), 'location')))).toEqual(rows);
  });

  test('restores one row after Remove all', () => {
    expect(keptTags(under(restoreTag(REMOVE_TAGS, 'city')))).toEqual({ city: 'Oslo' });
  });
});

describe.each(['motionClip', 'makerNotes', 'otherFields'])('the row %s', (key) => {
  const source = { ...rows, title: 'Pier', [key]: '1 KB', extraPictures: '1 KB' };
  const reason = (policy, options) => whyLeftOut(under(policy, { source, ...options }), key);

  test('stays on a copy when a device is renamed or a title goes', () => {
    expect(reason(removeTag(editTag(KEEP_TAGS, 'make', 'Other'), 'title'))).toBeUndefined();
  });

  test.each([
    [removeLocation(KEEP_TAGS), /removed location/],
    [removeTag(KEEP_TAGS, 'city'), /removed location/],
    [removeTag(KEEP_TAGS, 'modified'), /removed date/],
    [editTag(KEEP_TAGS, 'make', ''), /device/],
    [editTag(KEEP_TAGS, 'city', 'Bergen'), /old location/],
    [editTag(KEEP_TAGS, 'date', '2020'), /old date/],
    [restoreTag(REMOVE_TAGS, key), /removed location/],
  ])('goes with a place, date or device (%#)', (policy, words) => {
    expect(reason(policy)).toMatch(words);
    expect(whyLeftOut(under(policy, { source }), 'extraPictures')).toBeUndefined();
  });

  test.each([
    { format: 'jpeg' },
    { edit: { rotation: 90 } },
    { choices: { size: { kind: 'quality', level: 50 } } },
    { choices: { resolution: { kind: 'within', width: 20 } } },
  ])('is left out of an encode (%#)', (options) => {
    expect(reason(KEEP_TAGS, options)).toMatch(/unchanged picture/);
  });
});
