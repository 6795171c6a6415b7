import * as fc from 'fast-check';

import { mergeTags, metadataLabel, metadataProblem, revealsLocation, TAG_KEYS } from './keys';
import { formatIso6709, parseLocation } from './values/location';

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
  ['date', '2024-05-01 13:45:10.080', '2024-05-01 13:45:10.080'],
  ['date', '2024/5/1  1:45 PM', '2024-05-01 13:45:00'],
  ['date', '01.05.2024 12:05 am', '2024-05-01 00:05:00'],
  ['date', '13/05/2024', '2024-05-13'],
  ['date', '5/13/2024', '2024-05-13'],
  ['date', '1 May 2024', '2024-05-01'],
  ['date', 'Sept. 3rd, 2024', '2024-09-03'],
  ['date', 'May 2024', '2024-05'],
  ['date', 'Wed, 01 May 2024 13:45:10 GMT', '2024-05-01 13:45:10+00:00'],
  ['date', '20240501', '2024-05-01'],
  ['location', '48.8577,2.295', '48.8577, 2.295'],
  ['location', '48.8577,2', '48.8577, 2'],
  ['location', '48,8577, -2,295', '48.8577, -2.295'],
  ['location', '48,8577,2,295', '48.8577, 2.295'],
  ['location', '(48,8577;\u00a0−2,295)', '48.8577, -2.295'],
  ['location', '33.8568° S, 70.5° W', '-33.8568, -70.5'],
  ['location', 'S 33.8568 W 70.5', '-33.8568, -70.5'],
  ['location', '33.8568 S 70.5 W', '-33.8568, -70.5'],
  ['location', '2.295E 48.8577N', '48.8577, 2.295'],
  ['location', '48°51′36″N 2°17.7’W', '48.86, -2.295'],
  ['location', '48 deg 51\' 36.00" N, 2 deg 17\' 42.00" E', '48.86, 2.295'],
  ['altitude', '1,218.5', '1218.5'],
  ['altitude', '1.218,5', '1218.5'],
  ['iso', '１２ ８００', '12800'],
  ['location', '٤٨٫٨٥، ٢٫٢٩', '48.85, 2.29'],
  ['location', '48º 30′ N, 2º E', '48.5, 2'],
  ['date', '۲۰۲۴/۰۵/۰۱', '2024-05-01'],
  ['fNumber', 'f/1,8', '1.8'],
  ['altitude', '−12,5 m', '-12.5'],
  ['exposureTime', '0.004 s', '1/250'],
  ['track', '3 of 12', '3/12'],
  ['metering', 'spot', 'Spot'],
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
  ['date', '01/02/2024 10:00', /2024-02-01 or 2024-01-02/],
  ['gpsTime', '2024', /date like/],
  ['location', '48,85', /latitude/],
  ['location', '48 N, 2 S', /latitude/],
  ['location', '-48 S, 2 E', /latitude/],
  ['altitude', '1,200', /comma/],
  ['scene', 'Beach', /Standard, Landscape/],
  ['a=b', 'c', /name/],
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

test('place names count as a location, and a custom tag is labelled by its name', () => {
  expect(revealsLocation({ city: 'Oslo' })).toBe(true);
  expect(revealsLocation({ location: ' ', make: 'Apple' })).toBe(false);
  expect([metadataLabel('make'), metadataLabel('REPLAYGAIN_TRACK_GAIN')]).toEqual([
    'Camera make',
    'Replaygain track gain',
  ]);
});

test('a value that is accepted keeps its spelling from then on', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789'.repeat(3), ...' ,.-/:°NW'), maxLength: 12 });
  const property = fc.property(fc.constantFrom(...TAG_KEYS), typed, (key, text) => {
    const once = mergeTags({ [key]: text });
    expect(mergeTags(once)).toEqual(once);
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
