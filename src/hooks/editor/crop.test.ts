import * as fc from 'fast-check';

import { fitWithin, rotatedSize } from '@/converter';

import { dragCrop, rotatedCrop, wholePicture, withRatio } from './crop';

const picture = { width: 400, height: 300 };
const box = { x: 100, y: 100, w: 200, h: 100 };

// prettier-ignore
test.each([
  ['a move stops at the edges', [0, 0], [999, -999], undefined, { x: 200, y: 0, w: 200, h: 100 }],
  ['a corner keeps its opposite', [-1, -1], [-20.4, 30], undefined, { x: 80, y: 130, w: 220, h: 70 }],
  ['a corner stays inside', [1, 1], [999, 999], undefined, { x: 100, y: 100, w: 300, h: 200 }],
  ['a corner never crosses over', [-1, 1], [999, -999], undefined, { x: 260, y: 100, w: 40, h: 40 }],
  ['a side moves alone', [0, -1], [50, 30], undefined, { x: 100, y: 130, w: 200, h: 70 }],
  ['with a ratio, a corner stops at the nearer edge', [1, 1], [999, 999], 2, { x: 100, y: 100, w: 300, h: 150 }],
  ['with a ratio, a side widens the box both ways', [0, 1], [0, 20], 2, { x: 80, y: 100, w: 240, h: 120 }],
])('%s', (_, [gripX, gripY], [x, y], ratio, expected) => {
  expect(dragCrop(box, { x: gripX, y: gripY }, { x, y }, { picture, ratio, minSide: 40 })).toEqual(expected);
});

test('the box turns with the picture, and is back after four turns', () => {
  const corner = { x: 0, y: 10, w: 50, h: 20 };
  expect(rotatedCrop(corner, picture)).toEqual({ x: 270, y: 0, w: 20, h: 50 });
  const turns = [0, 90, 180, 270].map((rotation) => rotatedSize(picture, rotation));
  expect(turns.reduce(rotatedCrop, corner)).toEqual(corner);
});

test('trying one shape after another never shrinks the box', () => {
  const tried = [1, 9 / 16, 16 / 9, 4 / 3].reduce(
    (crop, ratio) => withRatio(crop, ratio, picture),
    wholePicture(picture),
  );
  expect(tried).toEqual(wholePicture(picture));
});

test.each([
  [600, 600],
  [600, 750],
  [600, 800],
  [640, 360],
  [630, 1120],
])('after any drags, a box of that shape scales to exactly %d by %d', (width, height) => {
  const [side, length, shift] = [
    fc.constantFrom(-1, 0, 1),
    fc.integer({ min: 1200, max: 5000 }),
    fc.double({ min: -3000, max: 3000, noNaN: true }),
  ];
  const drags = fc.array(fc.tuple(fc.record({ x: side, y: side }), fc.record({ x: shift, y: shift })));
  fc.assert(
    fc.property(fc.record({ width: length, height: length }), drags, (photo, moves) => {
      const rules = { picture: photo, ratio: width / height, minSide: width };
      const first = withRatio(wholePicture(photo), rules.ratio, photo);
      const { x, y, w, h } = moves.reduce((crop, [grip, by]) => dragCrop(crop, grip, by, rules), first);
      expect(Math.min(x, y, photo.width - x - w, photo.height - y - h)).toBeGreaterThanOrEqual(0);
      expect(fitWithin({ width: w, height: h }, { width })).toEqual({ width, height });
    }),
  );
});
