import { countDays, getMonthRange, listDays, selectDay } from './dayRanges';

test('counts calendar days across a change of daylight saving', () => {
  expect(countDays({ from: '2027-03-27', to: '2027-03-29' })).toBe(3);
});

test('lists the days of a range across a year end', () => {
  expect(listDays({ from: '2026-12-31', to: '2027-01-01' })).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
});

test('a leap February ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test.each([
  ['starts an empty range', '', '', '2027-07-10'],
  ['extends an earlier single day', '2027-07-08', '2027-07-08', '2027-07-08'],
  ['replaces a later single day', '2027-07-12', '2027-07-12', '2027-07-10'],
  ['restarts a complete range', '2027-07-01', '2027-07-03', '2027-07-10'],
])('a tap %s', (_description, from, to, expectedFrom) => {
  expect(selectDay({ from, to }, '2027-07-10')).toEqual({
    from: expectedFrom,
    to: '2027-07-10',
  });
});
