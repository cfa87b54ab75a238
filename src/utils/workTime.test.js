import {
  buildInstant,
  calculateTotals,
  changeWallTime,
  formatDuration,
  getWallTime,
} from './workTime';

const BERLIN = 'Europe/Berlin';

afterEach(() => jest.useRealTimers());

test.each([
  [0, '0 h 00 min'],
  [426, '7 h 06 min'],
  [2030, '33 h 50 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('reads the wall time of the business, not of the phone', () => {
  expect(getWallTime('2024-01-16T01:30:00Z', 'America/Mexico_City')).toEqual({
    day: '2024-01-15',
    time: '19:30',
  });
});

test.each([
  ['01:49', '2020-03-29T00:49:00.000Z'],
  ['03:15', '2020-03-29T01:15:00.000Z'],
])('builds %s on the day that daylight saving starts', (time, expected) => {
  expect(buildInstant({ day: '2020-03-29', time }, BERLIN)).toBe(expected);
});

test('a winter time edited in summer keeps the winter offset', () => {
  jest.useFakeTimers({ now: new Date('2024-07-15T10:00:00Z') });

  expect(
    changeWallTime('2024-01-15T14:00:00Z', { time: '15:30' }, BERLIN),
  ).toBe('2024-01-15T14:30:00.000Z');
});

test('moving an entry to another season keeps its wall time', () => {
  expect(
    changeWallTime('2024-01-15T14:00:00Z', { day: '2024-07-15' }, BERLIN),
  ).toBe('2024-07-15T13:00:00.000Z');
});

test.each(['2024-10-27T00:30:20Z', '2024-10-27T01:30:20Z'])(
  'confirming the repeated hour keeps %s',
  instant => {
    expect(changeWallTime(instant, { time: '02:30' }, BERLIN)).toBe(instant);
  },
);

test.each([
  ['today counts today', '2024-01-17T05:00:00Z', 90, 660],
  ['yesterday counts in the week', '2024-01-16T22:00:00Z', 30, 1080],
  ['17 h ago counts nowhere', '2024-01-16T13:00:00Z', 30, 600],
])(
  'an open entry from %s',
  (_description, clockIn, todayMinutes, weekMinutes) => {
    const summary = {
      openEntry: { clockIn },
      date: '2024-01-17',
      weekStart: '2024-01-15',
      todayMinutes: 30,
      weekMinutes: 600,
    };

    expect(calculateTotals(summary, '2024-01-17T06:00:00Z', BERLIN)).toEqual({
      date: '2024-01-17',
      weekStart: '2024-01-15',
      todayMinutes,
      weekMinutes,
    });
  },
);
