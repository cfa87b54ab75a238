import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../dev/testing/mockApi';
import { BURGER, CATALOG } from '../../../dev/testing/records';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openCounter(topSellerIds) {
  mockApi({ 'GET /catalog': () => ({ ...CATALOG, topSellerIds }) });
  await renderApp();
  await pressControl(/^Counter/, /button|tab/);
  await screen.findByText('Burger');
}

test('Top sellers is the first chip', async () => {
  await openCounter([BURGER.id]);

  expect(
    screen
      .getAllByText(/^(Top sellers|All|Beef)$/)
      .map(({ children }) => children[0]),
  ).toEqual(['Top sellers', 'All', 'Beef']);
});

test('the counter opens on the top sellers', async () => {
  await openCounter([BURGER.id]);

  expect(screen.queryByText('Mince')).not.toBeOnTheScreen();
});

test('a store without top sellers opens on all items', async () => {
  await openCounter([]);

  expect(screen.getByRole('button', { name: 'All' })).toBeSelected();
});
