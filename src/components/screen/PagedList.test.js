import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { PagedList } from './PagedList';

function renderEmptyList(error) {
  return renderComponent(
    <PagedList
      result={{ data: { results: [] }, error, load: jest.fn() }}
      emptyState={<Text>No sales</Text>}
    />,
  );
}

test('an empty page shows the empty state', async () => {
  await renderEmptyList(null);

  expect(screen.getByText('No sales')).toBeVisible();
});

test('an empty page whose reload found no connection shows that error', async () => {
  await renderEmptyList({ isUnreachable: true });

  expect(screen.getByText('No connection')).toBeVisible();
  expect(screen.queryByText('No sales')).toBeNull();
});
