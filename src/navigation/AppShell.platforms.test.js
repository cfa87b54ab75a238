import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { mockApi } from '../../dev/testing/mockApi';
import { MockWebSocket } from '../../dev/testing/MockWebSocket';
import { pressControl, renderApp, typeText } from '../../dev/testing/renderApp';
import { buildSampleReply } from '../../dev/testing/sampleReplies';

const KEYBOARD_EVENT = { endCoordinates: { screenY: 500, height: 300 } };

function emitDeviceEvent(name, event) {
  return act(() => DeviceEventEmitter.emit(name, event));
}

function changeAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  return act(() => listener(state));
}

function waitForSocketCount(count) {
  return waitFor(() => expect(MockWebSocket.instances).toHaveLength(count));
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

beforeEach(async () => {
  mockApi({ '*': ({ route }) => buildSampleReply(route) });
  await renderApp();
  await screen.findByRole('tab', { name: 'Counter' });
  await waitForSocketCount(1);
});

afterEach(() => emitDeviceEvent('keyboardDidHide', KEYBOARD_EVENT));

test('the event socket closes in the background', async () => {
  await changeAppState('background');

  expect(MockWebSocket.instances[0].close).toHaveBeenCalledTimes(1);
});

test('a new event socket opens in the foreground', async () => {
  await changeAppState('background');

  await changeAppState('active');

  await waitForSocketCount(2);
  expect(MockWebSocket.instances[1].close).not.toHaveBeenCalled();
});

test('the tab bar is hidden while the keyboard is open', async () => {
  const eventName = { ios: 'keyboardWillShow', android: 'keyboardDidShow' };

  await emitDeviceEvent(eventName[Platform.OS], KEYBOARD_EVENT);

  expect(screen.queryByRole('tab', { name: 'Counter' })).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet but not the screen under it', async () => {
    await pressControl('Counter', 'tab');
    await pressControl(/Mince/);

    await emitDeviceEvent('hardwareBackPress');

    expect(queryHeading('Mince')).toBeNull();
    expect(queryHeading('Counter')).toBeOnTheScreen();
  });

  test('the back button asks before it discards a changed form', async () => {
    await pressControl('Items', 'tab');
    await pressControl('New item');
    await typeText('Name', 'Sirloin');

    await emitDeviceEvent('hardwareBackPress');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeEnabled();
  });
}
