import { screen } from '@testing-library/react-native';

import { mockApi, refuseWith } from '../../../../dev/testing/mockApi';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp';

const COUNT = {
  id: 'count-1',
  storeId: 'store-1',
  categoryName: 'Beef',
  status: 'open',
  startedAt: '2026-03-02T09:00:00Z',
  startedByName: 'Ana Ortega',
  countedItemCount: 1,
  itemCount: 3,
  shortageValue: '-3.25',
  surplusValue: '0.00',
  varianceValue: '-3.25',
};

function buildLine(name, quantity = null) {
  const countedAt = quantity && COUNT.startedAt;
  return { itemId: name, name, unit: 'kg', quantity, countedAt };
}

async function openCount(listLines) {
  mockApi({
    'GET /stock-counts': () => ({ results: [COUNT], nextCursor: null }),
    'GET /stock-counts/count-1': () => COUNT,
    'GET /stock-counts/count-1/lines': listLines,
  });
  await renderApp();
  await pressControl('More', 'tab');
  await pressControl(/^Stock counts/);
  await pressControl(/^Beef/);
}

test('counting continues with the first item of the next page', async () => {
  const countedLines = Array.from({ length: 49 }, (_, index) =>
    buildLine(`Cut ${index}`, '1.000'),
  );
  const firstLines = [buildLine('Brisket'), ...countedLines];
  await openCount(({ params }) =>
    params.cursor
      ? { results: [buildLine('Sirloin')], nextCursor: null }
      : { results: firstLines, nextCursor: 'page-2' },
  );
  await pressControl(/^Brisket/);

  await pressControl('Skip');

  expect(
    await screen.findByRole('heading', { name: 'Sirloin' }),
  ).toBeOnTheScreen();
});

test('a count whose variances failed to load cannot be confirmed', async () => {
  await openCount(refuseWith(500));

  await pressControl('Review differences');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Confirm count' })).toBeDisabled();
});
