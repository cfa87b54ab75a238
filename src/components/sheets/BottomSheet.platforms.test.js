import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { BottomSheet } from './BottomSheet';

function renderTwoSheets(onClose) {
  return renderComponent(
    <>
      <BottomSheet title="Lower" onClose={() => onClose('Lower')} />
      <BottomSheet title="Upper" onClose={() => onClose('Upper')} />
    </>,
  );
}

test('opening a sheet closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderComponent(<BottomSheet title="Store" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a screen reader reaches only the upper of two sheets', async () => {
  await renderTwoSheets();

  expect(screen.getByRole('heading')).toHaveTextContent('Upper');
});

if (Platform.OS === 'android') {
  test('the back button closes only the upper of two sheets', async () => {
    const onClose = jest.fn();
    await renderTwoSheets(onClose);

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(onClose.mock.calls).toEqual([['Upper']]);
  });
}
