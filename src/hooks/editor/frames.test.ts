import { frameAfter, listedFrameAt, steadyFrameAt } from './frames';
import { middleOf } from './span';

test.each([24, 25, 30_000 / 1001, 30, 240])('steps visit every frame at %d fps, both ways', (frameRate) => {
  const frameAt = (ms) => steadyFrameAt(ms, { startMs: 0, frameRate });
  let frame = frameAt(0);
  for (let number = 0; number < 300; number++) {
    expect(Math.floor((middleOf(frame) * frameRate) / 1000)).toBe(number);
    frame = frameAfter(frame.start, 1, frameAt);
  }
  expect(frameAfter(frame.start, -300, frameAt)).toEqual(frameAt(0));
});

test.each([100, 500])('%d ms means the frame that starts up to half a millisecond later', (ms) => {
  expect(steadyFrameAt(ms, { startMs: 0, frameRate: 30_000 / 1001 }).start).toBe(ms);
});

test('listed frames keep their own lengths', () => {
  const list = { start: 0, end: 3000, starts: [0, 20, 2020] };
  expect([19, 20, 2500, 3000].map((ms) => listedFrameAt(ms, list))).toEqual([
    { start: 0, end: 20 },
    { start: 20, end: 2020 },
    { start: 2020, end: 3000 },
    undefined,
  ]);
});
