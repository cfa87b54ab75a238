import { createFormatter } from './formatter';
import {
  chooseGrouping,
  formatRange,
  getCalendarRange,
  shiftRange,
} from './reportPeriods';

test.each([
  ['today', '2027-01-01', -1, '2026-12-31', '2026-12-31'],
  ['week', '2027-01-10', 0, '2027-01-04', '2027-01-10'],
  ['week', '2026-03-30', -1, '2026-03-23', '2026-03-29'],
  ['month', '2027-01-09', 0, '2027-01-01', '2027-01-31'],
  ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
])(
  'the period "%s" of %s at offset %i runs from %s to %s',
  (period, today, offset, from, to) => {
    expect(getCalendarRange(period, today, offset)).toEqual({ from, to });
  },
);

test('moves a range by its own length', () => {
  expect(shiftRange({ from: '2027-01-01', to: '2027-01-10' }, -1)).toEqual({
    from: '2026-12-22',
    to: '2026-12-31',
  });
});

test.each([
  ['2027-01-01', '2027-03-31', -1, '2026-10-01', '2026-12-31'],
  ['2026-07-01', '2026-09-30', 1, '2026-10-01', '2026-12-31'],
  ['2029-01-01', '2029-12-31', -1, '2028-01-01', '2028-12-31'],
])(
  'the whole months from %s to %s stay whole at offset %i',
  (from, to, offset, expectedFrom, expectedTo) => {
    expect(shiftRange({ from, to }, offset)).toEqual({
      from: expectedFrom,
      to: expectedTo,
    });
  },
);

test.each([
  ['2027-01-31', 'day'],
  ['2027-02-01', 'week'],
  ['2027-07-01', 'week'],
  ['2027-07-02', 'month'],
])('groups 1 January to %s by %s', (to, expected) => {
  expect(chooseGrouping({ from: '2027-01-01', to })).toBe(expected);
});

test.each([
  ['2027-01-09', '2027-01-09', 'Sat 9 Jan'],
  ['2027-01-04', '2027-01-10', '4 – 10 Jan'],
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb'],
  ['2026-12-01', '2026-12-31', 'Dec 2026'],
  ['2026-12-07', '2026-12-13', '7 – 13 Dec 2026'],
  ['2026-12-28', '2027-01-03', '28 Dec 26 – 3 Jan 27'],
])('formats %s to %s as "%s"', (from, to, expected) => {
  const { formatPattern } = createFormatter({
    language: 'en',
    currency: 'EUR',
  });

  expect(
    formatRange({ from, to }, { today: '2027-01-09', formatPattern }),
  ).toBe(expected);
});
