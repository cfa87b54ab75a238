import { getLocalDay, getPeriodRange } from './dates';

test('an evening in Mexico City belongs to its local day', () => {
  expect(getLocalDay('2026-03-03T01:30:00Z', 'America/Mexico_City')).toBe(
    '2026-03-02',
  );
});

test('a zone that the engine rejects falls back to device time', () => {
  expect(getLocalDay(new Date(2026, 2, 3, 12), 'Unknown/Zone')).toBe(
    '2026-03-03',
  );
});

test.each([
  ['yesterday', { from: '2027-01-09', to: '2027-01-09' }],
  ['week', { from: '2027-01-04', to: '2027-01-10' }],
  ['month', { from: '2027-01-01', to: '2027-01-10' }],
])('range of %s on Sunday 10 January', (period, expected) => {
  expect(getPeriodRange(period, '2027-01-10')).toEqual(expected);
});
