import { listElapsedRows, rankRows } from './reportRows';

test('ranks amounts as numbers, with missing ones last', () => {
  const rows = ['9.00', null, '-1.00', '10.00'].map(amount => ({ amount }));

  expect(rankRows(rows, 'amount').map(row => row.amount)).toEqual([
    '10.00',
    '9.00',
    '-1.00',
    null,
  ]);
});

test('omits future days unless they have sales', () => {
  const rows = [
    { date: '2027-01-08', ticketCount: 0 },
    { date: '2027-01-09', ticketCount: 0 },
    { date: '2027-01-10', ticketCount: 1 },
  ];

  expect(listElapsedRows(rows, '2027-01-08').map(row => row.date)).toEqual([
    '2027-01-10',
    '2027-01-08',
  ]);
});
