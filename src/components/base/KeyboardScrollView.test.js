import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { KeyboardScrollView } from './KeyboardScrollView';

/** Shows the keyboard for a 50 pt input in a 300 pt viewport, and returns the scroll commands. */
async function showKeyboard({ inputTop, scrollOffset }) {
  const ref = createRef();
  await render(<KeyboardScrollView ref={ref} testID="scroll" />);
  const scrollView = screen.getByTestId('scroll');
  ref.current.scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_parent, onSuccess) => onSuccess(0, inputTop, 200, 50),
  });

  await fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset: { y: scrollOffset } },
  });
  await fireEvent(scrollView, 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return ref.current.scrollTo.mock.calls.flat();
}

test.each([
  ['scrolls to an input under the keyboard', 500, 0, [{ y: 282 }]],
  ['leaves an input above the keyboard', 100, 0, []],
  ['leaves an input that was scrolled into view', 500, 400, []],
])('%s', async (_name, inputTop, scrollOffset, expectedCommands) => {
  expect(await showKeyboard({ inputTop, scrollOffset })).toEqual(
    expectedCommands,
  );
});
