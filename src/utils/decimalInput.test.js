import { parseDecimal } from './decimalInput';

test.each([
  ['1,5', '1.5'],
  ['28.6', '28.6'],
  [' 12 ', '12'],
  ['12.', '12'],
  [',5', '0.5'],
  ['-3,25', '-3.25'],
])('reads %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', 'abc', '1e3', '1.234,50', '1,2,3', '12 €'])(
  'refuses %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
