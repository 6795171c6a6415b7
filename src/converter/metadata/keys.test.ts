import * as fc from 'fast-check';

import { mergeTags, metadataLabel, metadataProblem, revealsLocation, TAG_KEYS } from './keys';
import { formatIso6709, parseLocation } from './values';

test.each([
  ['date', '2024', '2024'],
  ['date', '2024-02-29', '2024-02-29'],
  ['date', '2024:05:01 13:45:10', '2024-05-01 13:45:10'],
  ['date', '2024-05-01 13:45 +02:00', '2024-05-01 13:45:00+02:00'],
  ['date', '2024-05-01T13:45:10-0700', '2024-05-01 13:45:10-07:00'],
  ['date', '2024-05-01T13:45:10.000000Z', '2024-05-01 13:45:10+00:00'],
  ['location', ' 48.8577 2.2950 ', '48.8577, 2.295'],
  ['location', '+48.4270-123.3603+025.813/', '48.427, -123.3603'],
  ['title', 'A\0 title ', 'A title'],
])('%s takes "%s"', (key, value, spelled) => {
  expect(metadataProblem(key, value)).toBeUndefined();
  expect(mergeTags({ [key]: value })).toEqual({ [key]: spelled });
});

test.each([
  ['date', 'yesterday', /date like/],
  ['date', '2023-02-29', /date like/],
  ['date', '2024-13', /date like/],
  ['date', '2024-05-01 24:00:00', /date like/],
  ['date', '0000:00:00 00:00:00', /date like/],
  ['location', 'Paris', /latitude/],
  ['location', '91, 2', /latitude/],
  ['iso', '1.5', /whole number/],
  ['exposureTime', '1/0', /1\/250/],
  ['title', 'x'.repeat(1001), /1000 characters/],
])('%s explains a value that it cannot take (%#)', (key, value, advice) => {
  expect(metadataProblem(key, value)).toMatch(advice);
});

test('a fact comes from the first source that has a usable value', () => {
  expect(mergeTags({ date: 'never', make: ' ' }, { date: '2020', make: 'A' }, { make: 'B' })).toEqual({
    date: '2020',
    make: 'A',
  });
});

test('whatever a file holds, its rows can be converted unedited', () => {
  const value = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('x'.repeat(20_000)), fc.nat().map(String));
  const property = fc.property(fc.dictionary(fc.constantFrom(...TAG_KEYS), value), (tags) =>
    Object.entries(mergeTags(tags)).every(([key, text]) => metadataProblem(key, text) === undefined),
  );
  fc.assert(property, { seed: 1 });
});

test('coordinates survive ISO 6709', () => {
  const degrees = (limit: number) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);
  const property = fc.property(degrees(90), degrees(180), (latitude, longitude) => {
    expect(parseLocation(formatIso6709({ latitude, longitude }))).toEqual({ latitude, longitude });
  });
  fc.assert(property, { seed: 1 });
});

test('place names count as a location, and an unknown key is its own label', () => {
  expect(revealsLocation({ city: 'Oslo' })).toBe(true);
  expect(revealsLocation({ location: ' ', make: 'Apple' })).toBe(false);
  expect([metadataLabel('make'), metadataLabel('constructor')]).toEqual(['Camera make', 'constructor']);
});
