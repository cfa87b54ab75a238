import { act, screen } from '@testing-library/react-native';

import { mockApi } from '../../../dev/testing/mockApi';
import { DASHBOARD } from '../../../dev/testing/records';
import { renderApp } from '../../../dev/testing/renderApp';

afterEach(() => {
  jest.useRealTimers();
});

test('an open Dashboard loads the new day at midnight', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T23:59:40+01:00') });
  const { handlers } = mockApi();
  await renderApp();
  await screen.findByText(/^Saturday/);
  handlers['GET /dashboard'] = () => ({ ...DASHBOARD, date: '2027-01-10' });

  await act(() => jest.advanceTimersByTimeAsync(30000));

  expect(await screen.findByText(/^Sunday/)).toBeOnTheScreen();
});
