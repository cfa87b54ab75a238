import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../dev/testing/mockApi';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

afterEach(() => {
  jest.useRealTimers();
});

test('the second tap of a double tap on Charge does not complete the sale', async () => {
  jest.useFakeTimers();
  const { getRequests } = mockApi();
  await renderApp();
  await pressControl(/^Counter/, /button|tab/);
  await pressControl(/Burger/);

  await pressControl(/^Charge/);
  await pressControl('Complete sale');

  expect(getRequests('POST /sales')).toEqual([]);
  expect(
    await screen.findByRole('button', {
      name: 'Complete sale',
      disabled: false,
    }),
  ).toBeOnTheScreen();
});
