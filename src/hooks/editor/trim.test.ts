import { formatClock, formatTime, parseTime } from './time-text';
import { moveEnd, readTimes, trimOf } from './trim';

const span = { start: 5000, end: 15_000 };

test.each([
  ['start', 7249, { start: 7249, end: 15_000 }],
  ['start', -900, { start: 0, end: 15_000 }],
  ['start', 20_000, { start: 14_900, end: 15_000 }],
  ['end', 0, { start: 5000, end: 5100 }],
  ['end', 99_000, { start: 5000, end: 30_040 }],
])('the %s moved to %d ms', (end, toMs, expected) => {
  expect(moveEnd(span, end, toMs, 30_040)).toEqual(expected);
});

test('the whole file is no trim', () => {
  expect(trimOf({ start: 0, end: 30_040 }, 30_040)).toEqual({});
});

test.each([
  [
    { start: '20', end: '25' },
    { start: 20_000, end: 25_000 },
  ],
  [{ end: '0:30' }, { start: 5000, end: 29_970 }],
])('%j is typed', (typed, expected) => {
  expect(readTimes(typed, span, 29_970)).toEqual({ span: expected });
});

test.each([
  [{ end: '' }, 'end', /^Enter an end time/],
  [{ start: 'soon' }, 'start', /^Enter a start time/],
  [{ start: '20' }, 'start', /0.1 s after the start/],
  [{ end: '5.05' }, 'end', /0.1 s after the start/],
  [{ end: '45' }, 'end', /after 0:29.97/],
  [{ start: '40', end: '45' }, 'start', /before 0:29.97/],
])('%j is refused', (typed, end, reason) => {
  expect(readTimes(typed, span, 29_970)).toEqual({ problem: { end, message: expect.stringMatching(reason) } });
});

test('a file too short to trim can still go on', () => {
  expect(readTimes({}, { start: 0, end: 40 }, 40).problem).toBeUndefined();
});

test.each([
  ['5', 5000],
  [' 65,3 ', 65_300],
  ['1:05.3', 65_300],
  ['١:٠٥٫٣', 65_300],
  ['1:01:05', 3_665_000],
  [formatTime(3_665_034), 3_665_034],
  ['', undefined],
  ['1:', undefined],
  ['-2', undefined],
])('"%s" is %p ms', (text, ms) => {
  expect(parseTime(text)).toBe(ms);
});

test('times are written with the digits that they need', () => {
  expect([0, 65_300, 65_367, 59_999.99].map(formatTime)).toEqual(['0:00.0', '1:05.3', '1:05.367', '1:00.0']);
  expect([formatClock(65_300, 0), formatClock(65_300, 2)]).toEqual(['1:05', '1:05.30']);
});
