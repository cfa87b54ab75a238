import { buildTicketSelection } from './ticketSelection';

const GROUP = {
  plu: 105,
  ticketCount: 2,
  total: '13.00',
  latestTicketId: 'latest',
  latestPrice: '2.00',
  itemId: 'burger',
  itemName: 'Burger',
  itemUnit: 'unit',
  weighedTicketCount: 1,
};
const TICKET = {
  id: 'first',
  weightKg: '0.750',
  price: '12.00',
  total: '9.00',
};

test('selects the whole PLU when no ticket is chosen', () => {
  expect(buildTicketSelection(GROUP, null)).toMatchObject({
    ticketId: 'latest',
    includeSamePlu: true,
    count: 2,
    total: '13.00',
    price: '2.00',
  });
});

test('selects only the chosen ticket', () => {
  expect(buildTicketSelection(GROUP, TICKET)).toMatchObject({
    ticketId: 'first',
    includeSamePlu: false,
    count: 1,
    total: '9.00',
    price: '12.00',
  });
});

test.each([
  ['a PLU with a weighed ticket', GROUP, null, true],
  ['a weighed ticket', GROUP, TICKET, true],
  ['a counted ticket', GROUP, { ...TICKET, weightKg: '2.000' }, false],
  ['an item sold by weight', { ...GROUP, itemUnit: 'kg' }, TICKET, false],
])('finds the unit conflict of %s', (_name, group, ticket, expected) => {
  expect(buildTicketSelection(group, ticket).hasUnitConflict).toBe(expected);
});
