import { listedFrameAt, steadyFrameAt, stepEnd, stepStart } from './frames';
import { justBefore } from './span';

test.each([24, 25, 30_000 / 1001, 30, 240])('steps visit every frame at %d fps, both ways', (frameRate) => {
  const frameAt = (ms) => steadyFrameAt(ms, { startMs: 0, frameRate });
  const numberAt = (ms) => Math.floor((ms * frameRate) / 1000 + 1e-9);
  let [start, end] = [0, stepEnd(1, 0, frameAt)];
  for (let frame = 0; frame < 300; frame++) {
    expect([numberAt(start), numberAt(justBefore(end))]).toEqual([frame, frame]);
    [start, end] = [stepStart(start, 1, frameAt), stepEnd(end, 1, frameAt)];
  }
  expect(stepStart(start, -300, frameAt)).toBeCloseTo(0);
  expect(numberAt(justBefore(stepEnd(end, -300, frameAt)))).toBe(0);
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
