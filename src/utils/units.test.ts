import { formatBytes, formatDuration, parseBytes, parseDecimal } from './units';

test.each([
  [0, '0 bytes'],
  [999_999, '1 MB'],
  [9_700_000, '9.7 MB'],
  [647_024, '647 KB'],
])('%d bytes read as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));

test.each([
  [900, '0.9 s'],
  [59_600, '1:00'],
  [3_723_000, '1:02:03'],
])('%d ms read as %s', (ms, text) => expect(formatDuration(ms)).toBe(text));

test.each([
  ['10', 10],
  [' 1,5 ', 1.5],
  ['0,250', 0.25],
  ['.5', 0.5],
  ['١٢٫٥', 12.5],
  ['۰٫۲۵', 0.25],
  ['۱،۵', 1.5],
  ['\u200F١٬٩٢٠', 1920],
  ['１０', 10],
  ['1,000', undefined],
  ['1.2.3', undefined],
  ['', undefined],
])('typing "%s" gives %s', (text, value) => expect(parseDecimal(text)).toBe(value));

test.each([
  ['0.25', 250_000],
  ['10 MB', 10_000_000],
  [' 200kb ', 200_000],
  ['1,5 G', 1_500_000_000],
  ['MB', undefined],
  ['10 MiB', undefined],
  ['10 miles', undefined],
])('a size typed as "%s" is %s bytes', (text, bytes) => expect(parseBytes(text)).toBe(bytes));
