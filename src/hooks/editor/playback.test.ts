import { NO_EDITS } from '@/converter';

import { partsOf, playerGivesTheSound } from './playback';
import { lengthOf } from './span';

test.each([100, 2050, 600_000])('the rendered parts of %d ms cover it without a gap or a sliver', (length) => {
  const parts = partsOf({ start: 500, end: 500 + length }, false);
  expect(parts.map(({ start }) => start).concat(500 + length)).toEqual([500, ...parts.map(({ end }) => end)]);
  expect(Math.min(...parts.map(lengthOf))).toBeGreaterThanOrEqual(Math.min(length, 1000));
  expect(lengthOf(parts[0])).toBeLessThan(3000);
});

test.each([
  [['aac', 'aac'], { volume: 0.5, speed: 2 }, true],
  [['aac'], { volume: 1.5 }, false],
  [['aac'], { channels: 'left' }, false],
  [['aac', 'aac'], { audioTrack: 1 }, false],
  [['ac3'], {}, false],
  [['ac3'], { mute: true }, true],
])('a video with %j and %j is played directly: %p', (codecs, edit, expected) => {
  const source = { kind: 'video', tracks: { audio: codecs.map((codec, index) => ({ codec, index })) } };
  expect(playerGivesTheSound(source, { ...NO_EDITS, ...edit })).toBe(expected);
});
