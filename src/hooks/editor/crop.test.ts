import { dragCrop } from './crop';

const picture = { width: 400, height: 300 };
const box = { x: 100, y: 100, w: 200, h: 100 };

test.each([
  ['a move stops at the edges', {}, { x: 999, y: -999 }, { x: 200, y: 0, w: 200, h: 100 }],
  [
    'a corner keeps its opposite',
    { horizontal: 'left', vertical: 'top' },
    { x: -20.4, y: 30 },
    { x: 80, y: 130, w: 220, h: 70 },
  ],
  [
    'a corner stays inside',
    { horizontal: 'right', vertical: 'bottom' },
    { x: 999, y: 999 },
    { x: 100, y: 100, w: 300, h: 200 },
  ],
  [
    'a corner never crosses over',
    { horizontal: 'left', vertical: 'bottom' },
    { x: 999, y: -999 },
    { x: 260, y: 100, w: 40, h: 40 },
  ],
] as const)('%s', (_, grip, by, expected) => {
  expect(dragCrop(box, grip, by, picture, 40)).toEqual(expected);
});
