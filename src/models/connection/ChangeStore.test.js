import { ChangeStore } from './ChangeStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an event changes only its own topic', () => {
  const changes = ChangeStore.create();

  changes.receiveEvent({ type: 'sale.created' });

  expect([
    changes.getRevision(['sale']),
    changes.getRevision(['item']),
  ]).toEqual([1, 0]);
});

test('a burst of 1,000 events counts as two changes', () => {
  const changes = ChangeStore.create();

  for (let index = 0; index < 1000; index++) {
    changes.receiveEvent({ type: 'sale.created' });
  }
  jest.runAllTimers();

  expect(changes.getRevision(['sale'])).toBe(2);
});
