import { formatTime, moveEnd, parseTime, trimOf } from './trim';

const span = { start: 5000, end: 15_000 };

test.each([
  ['start', 7249, { start: 7200, end: 15_000 }],
  ['start', -900, { start: 0, end: 15_000 }],
  ['start', 20_000, { start: 14_900, end: 15_000 }],
  ['end', 0, { start: 5000, end: 5100 }],
  ['end', 99_000, { start: 5000, end: 30_040 }],
  ['end', 30_000, { start: 5000, end: 30_040 }],
])('the %s moved to %d ms', (end, toMs, expected) => {
  expect(moveEnd(span, end, toMs, 30_040)).toEqual(expected);
});

test('the whole file is no trim', () => {
  expect(trimOf({ start: 0, end: 30_040 }, 30_040)).toEqual({});
});

test.each([
  ['5', 5000],
  [' 65,3 ', 65_300],
  ['1:05.3', 65_300],
  ['1:01:05', 3_665_000],
  [formatTime(3_665_000), 3_665_000],
  ['', undefined],
  ['1:', undefined],
  ['-2', undefined],
  ['soon', undefined],
])('"%s" is %p ms', (text, ms) => {
  expect(parseTime(text)).toBe(ms);
});
