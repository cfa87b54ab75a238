// Counts renders and requests. Durations are measured by `npm run benchmark:app`.
import { act, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../dev/testing/mockApi';
import { MockWebSocket } from '../dev/testing/MockWebSocket';
import { pressControl, renderApp } from '../dev/testing/renderApp';
import { AppText } from './components/base/AppText';

jest.mock('./components/base/AppText', () => ({
  AppText: jest.fn(jest.requireActual('./components/base/AppText').AppText),
}));

function listRenderedTexts() {
  return AppText.mock.calls
    .flatMap(([{ children }]) => children)
    .filter(child => typeof child === 'string');
}

afterEach(() => jest.useRealTimers());

test('a keypad press renders the sheet once, without its keys or the counter', async () => {
  mockApi();
  await renderApp();
  await pressControl('Counter', 'tab');
  await pressControl(/Mince/);
  AppText.mockClear();

  await pressControl('7');

  expect(listRenderedTexts()).toEqual([
    'Mince',
    expect.stringContaining('PLU 101'),
    'Weight',
    '0.007',
    ' kg',
    'Amount',
    '€0.08',
    '100 g',
    '250 g',
    '500 g',
    '1 kg',
    'Add',
    'Add and charge €0.08',
  ]);
});

test('1,000 sale events within a second reload the Dashboard three times', async () => {
  const api = mockApi();
  await renderApp();
  await screen.findByRole('tab', { name: 'Counter' });
  await waitFor(() => expect(MockWebSocket.instances).toHaveLength(1));
  const initialCount = api.getRequests('GET /dashboard').length;
  jest.useFakeTimers();

  await act(async () => {
    for (let index = 0; index < 1000; index++) {
      MockWebSocket.instances[0].receiveMessage({ type: 'sale.created' });
      jest.advanceTimersByTime(1);
    }
    await jest.advanceTimersByTimeAsync(2000);
  });

  expect(api.getRequests('GET /dashboard').length - initialCount).toBe(3);
});
