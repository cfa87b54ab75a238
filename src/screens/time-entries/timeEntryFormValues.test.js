import {
  buildEntryBody,
  buildEntryValues,
  moveClockOut,
} from './timeEntryFormValues';

const WINTER_ENTRY = {
  storeId: 'store-1',
  clockIn: '2024-01-15T14:00:00Z',
  clockOut: '2024-01-15T16:00:00Z',
  isFlagged: false,
};

function saveWithoutChanges(entry, now) {
  return buildEntryBody(
    { ...buildEntryValues(entry, now), reason: 'Checked' },
    entry,
  );
}

test('a winter entry opened and saved in summer sends no times', () => {
  expect(saveWithoutChanges(WINTER_ENTRY, '2024-07-15T10:00:00Z')).toEqual({
    reason: 'Checked',
  });
});

test('a running entry stays open', () => {
  const entry = { ...WINTER_ENTRY, clockOut: null };

  expect(saveWithoutChanges(entry, '2024-01-15T15:00:00Z')).toEqual({
    reason: 'Checked',
  });
});

test('a flagged open entry is closed at the suggested time', () => {
  const entry = { ...WINTER_ENTRY, clockOut: null, isFlagged: true };

  expect(saveWithoutChanges(entry, '2024-01-17T10:00:00Z')).toEqual({
    clockOut: '2024-01-15T22:00:00.000Z',
    reason: 'Checked',
  });
});

test('an overnight clock-out follows the day of the clock-in', () => {
  const days = { oldDay: '2024-07-13', newDay: '2024-07-10' };

  expect(moveClockOut('2024-07-14T05:10:00Z', days, 'Europe/Madrid')).toBe(
    '2024-07-11T05:10:00.000Z',
  );
});
