import { BURGER, MINCE } from '../../dev/testing/records';
import { createItemIndex } from './itemIndex';

const HAM = { ...MINCE, id: 'item-3', name: 'Jamón ibérico', plu: 10 };
const itemIndex = createItemIndex([MINCE, BURGER, HAM]);

test.each(['jamon', 'IBÉRICO jam'])(
  'search %j ignores case, accents and word order',
  search => {
    expect(itemIndex.searchItems(search)).toEqual([HAM]);
  },
);

test('an exact PLU comes before PLUs that start with it', () => {
  expect(itemIndex.searchItems('10')).toEqual([HAM, MINCE, BURGER]);
});

test.each(['050000463916', '0050000463916'])(
  'barcode %s finds the same item',
  barcode => {
    expect(itemIndex.findByCode(barcode)).toBe(BURGER);
  },
);

test('a blank code finds nothing', () => {
  expect(itemIndex.findByCode('')).toBeUndefined();
});
