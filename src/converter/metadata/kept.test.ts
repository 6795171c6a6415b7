import { NO_EDITS } from '../model/edit';
import { recipeFor } from '../model/recipe';
import { keptTags, whyLeftOut, withoutTag } from './kept';
import { revealsLocation } from './keys';
import { policyFor } from './policy';

const place = { location: '1, 2', city: 'Oslo', altitude: '35', 'com.maker.gps': '1 2' };
const time = { date: '2024-05-01 13:45:10', modified: '2024-06-01' };
const rows = { ...place, ...time, gpsTime: '2024-05-01', make: 'Maker', panorama: 'Whole sphere' };

const request = (metadata, { format = 'png', edit = {}, source = rows } = {}) => ({
  source: { metadata: source },
  edit: { ...NO_EDITS, ...edit },
  recipe: recipeFor(format, { tags: policyFor(metadata, source) }),
});

test('every row is kept by default', () => {
  expect(keptTags(request(rows))).toEqual(rows);
});

test.each([
  ['location', time],
  ['date', place],
])('removing or blanking the %s takes the rows that give it away', (key, others) => {
  const left = { ...others, make: 'Maker', panorama: 'Whole sphere' };
  expect(withoutTag(rows, key)).toEqual(left);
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
