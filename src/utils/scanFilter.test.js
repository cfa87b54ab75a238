import { createScanFilter } from './scanFilter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the codes that count among `frames`, which are 500 ms apart. */
function filterFrames(frames) {
  const findNewCode = createScanFilter();
  return frames.flatMap(codes => {
    jest.advanceTimersByTime(500);
    return findNewCode(codes) ?? [];
  });
}

test.each([
  ['a code that stays in view counts once', Array(20).fill(['A']), ['A']],
  ['a missed frame does not repeat a code', [['A'], [], ['A']], ['A']],
  [
    'a code counts again after leaving the view',
    [['A'], [], [], [], ['A']],
    ['A', 'A'],
  ],
  ['another code counts at once', [['A'], ['B'], ['A', 'B']], ['A', 'B']],
  [
    'two codes that appear together count as one',
    [
      ['A', 'B'],
      ['B', 'A'],
    ],
    ['A'],
  ],
])('%s', (_name, frames, expected) => {
  expect(filterFrames(frames)).toEqual(expected);
});
