import { calculateTicks, formatTick } from './chartAxis';

test.each([
  [
    [1422.05, 2114.3],
    [0, 1500, 3000],
  ],
  [[400], [0, 200, 400]],
  [
    [0, 0],
    [0, 50, 100],
  ],
  [
    [-30, 170],
    [-100, 0, 100, 200],
  ],
  [[-7], [-8, -4, 0]],
  [[0.01], [0, 0.1]],
])('the axis of %j has the ticks %j', (values, expected) => {
  expect(calculateTicks(values)).toEqual(expected);
});

test.each([
  [800, '800'],
  [1500, '1.5K'],
  [-20000, '-20K'],
  [2500000, '2.5M'],
])('abbreviates %d as %s', (value, expected) => {
  expect(formatTick(value, String)).toBe(expected);
});
