import { msLeft, timeLeftLabel } from './time-left';

const marks = (...pairs) => pairs.map(([seconds, percent]) => ({ atMs: seconds * 1000, fraction: percent / 100 }));

test('nothing is said before there is a pace', () => {
  for (const seen of [marks(), marks([0, 5]), marks([0, 5], [0.2, 9]), marks([0, 5], [9, 5])]) {
    expect(msLeft(seen)).toBeUndefined();
  }
});

test('a job that was joined midway is timed from there', () => {
  expect(msLeft(marks([100, 50], [110, 60]))).toBeCloseTo(40_000);
});

test('a quick start is forgotten once the job slows down', () => {
  expect(msLeft(marks([0, 0], [5, 40], [35, 45], [65, 50]))).toBeCloseTo(300_000);
});

test.each([
  [1, 'A few seconds left'],
  [17, 'About 20 seconds left'],
  [58, 'About a minute left'],
  [200, 'About 3 minutes left'],
  [7000, 'About 2 hours left'],
])('%d seconds read as "%s"', (seconds, words) => expect(timeLeftLabel(seconds * 1000)).toBe(words));
