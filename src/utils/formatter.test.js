import vectors from '../../test-vectors/money.json';
import { createFormatter } from './formatter';

function buildFormatter(options) {
  return createFormatter({
    language: 'en',
    currency: 'EUR',
    timeZone: 'Europe/Madrid',
    ...options,
  });
}

test.each([
  ['en', '€12,840.60'],
  ['es', '12.840,60\u00a0€'],
])('money follows the language %s', (language, expected) => {
  expect(buildFormatter({ language }).formatMoney('12840.60')).toBe(expected);
});

test.each(vectors.formattedAmounts)(
  '$amount $currency in $language matches the server',
  ({ amount, expected, ...options }) => {
    expect(buildFormatter(options).formatMoney(amount)).toBe(expected);
  },
);

test('every currency shows two decimals', () => {
  expect(buildFormatter({ currency: 'JPY' }).formatMoney('500.00')).toBe(
    '¥500.00',
  );
});

test.each([
  ['-1.00', '−€1.00'],
  ['0.00', '€0.00'],
  ['0.05', '+€0.05'],
])('signed money shows %s as %s', (amount, expected) => {
  expect(buildFormatter().formatSignedMoney(amount)).toBe(expected);
});

test('a weight follows the language', () => {
  expect(buildFormatter({ language: 'es' }).formatQuantity('0.750', 'kg')).toBe(
    '0,750\u00a0kg',
  );
});

test("an instant is shown in the business's time zone", () => {
  expect(
    buildFormatter({ timeZone: 'America/Mexico_City' }).formatDateTime(
      '2026-03-03T01:30:00Z',
    ),
  ).toBe('2 Mar 2026, 19:30');
});

test('a calendar day is not shifted by the time zone', () => {
  expect(
    buildFormatter({ timeZone: 'America/Mexico_City' }).formatDate(
      '2026-03-03',
    ),
  ).toBe('3 Mar 2026');
});
