import {
  applyKeypadKey,
  BACKSPACE_KEY,
  convertDigitsToQuantity,
  STOCK_DIGIT_LIMITS,
} from './quantity';

function typeKeys(keys, unit) {
  return convertDigitsToQuantity(
    keys.reduce((digits, key) => applyKeypadKey(digits, key, unit), ''),
    unit,
  );
}

test.each([
  [['7'], '0.007'],
  [['7', '5', '0'], '0.750'],
  [['1', '5', '00'], '1.500'],
  [['00', '0', '5'], '0.005'],
  [['7', '5', BACKSPACE_KEY], '0.007'],
  [[BACKSPACE_KEY], '0.000'],
])('keys %j weigh %s kg', (keys, expected) => {
  expect(typeKeys(keys, 'kg')).toBe(expected);
});

test('a weight stops at 999.999 kg', () => {
  expect(typeKeys([...'9999999'], 'kg')).toBe('999.999');
});

test('digits of a unit item are a count', () => {
  expect(typeKeys(['1', '2'], 'unit')).toBe('12.000');
});

test('a stock quantity can exceed a tonne', () => {
  expect(applyKeypadKey('120000', '0', 'kg', STOCK_DIGIT_LIMITS)).toBe(
    '1200000',
  );
});
