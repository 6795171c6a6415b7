import { fileNameProblem, isNameShortened, isSuggestionShortened, fullFileName, suggestFileName } from './file-name';

const FAMILY = '👨‍👩‍👧‍👦';

test.each(['a', 'e\u0301', '🇫🇷', FAMILY, 'कि'])('%s counts as one character', (character) => {
  expect(fileNameProblem(character.repeat(120))).toBeUndefined();
  expect(fileNameProblem(character.repeat(121))).toMatch(/at most 120/);
  expect(suggestFileName(`${character.repeat(130)}.mov`)).toBe(character.repeat(120));
  expect([120, 121].map((count) => isSuggestionShortened(`${character.repeat(count)}.mov`))).toEqual([false, true]);
});

test('a typed extension is not doubled', () => {
  expect(fullFileName(' long.MP4 ', 'mp4')).toBe('long.mp4');
  expect(fullFileName('long.mp4', 'mp4', 2)).toBe('long (2).mp4');
  expect(isNameShortened('long.mp4', 'mp4')).toBe(false);
});

test('a name too long for the disk loses whole characters, and is known to', () => {
  expect(fullFileName(FAMILY.repeat(20), 'jpg')).toBe(`${FAMILY.repeat(10)}.jpg`);
  expect([10, 11].map((count) => isNameShortened(FAMILY.repeat(count), 'jpg'))).toEqual([false, true]);
  expect(fullFileName(`a${'\u0301'.repeat(200)}`, 'jpg')).toBe('Converted.jpg');
});
