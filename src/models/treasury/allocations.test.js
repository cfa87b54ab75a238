import {
  allocateOldestFirst,
  calculateRemainder,
  parseAllocations,
} from './allocations';

const DOCUMENTS = [
  { docId: 'older', outstanding: '20.00' },
  { docId: 'newer', outstanding: '70.00' },
];

test.each([
  ['0', []],
  ['20', [['older', '20.00', true]]],
  [
    '30.5',
    [
      ['older', '20.00', true],
      ['newer', '10.50', false],
    ],
  ],
])('%s is allocated oldest first', (amount, expected) => {
  const allocations = allocateOldestFirst(amount, DOCUMENTS);

  expect(
    allocations.map(entry => [entry.docId, entry.amount, entry.isSettled]),
  ).toEqual(expected);
});

test('an amount above all documents leaves a remainder', () => {
  expect(calculateRemainder('100', allocateOldestFirst('100', DOCUMENTS))).toBe(
    '10.00',
  );
});

test('typed allocations accept a comma and omit zeros and settled documents', () => {
  const texts = { older: '0', newer: '12,5', settled: '5' };

  expect(parseAllocations(texts, DOCUMENTS)).toEqual([
    { docId: 'newer', amount: '12.5' },
  ]);
});
