import { Linking } from 'react-native';

import { device } from './index';

jest.mock('./camera', () => ({}));
jest.mock('./share', () => ({}));
jest.mock('./viewCapture', () => ({}));

test('a URL opens in the app that handles it', async () => {
  await device.openUrl('tel:+34600111222');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+34600111222');
});

test('a URL that no app handles rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(device.openUrl('tel:1')).rejects.toThrow('Unable to open URL');
});

test("the app's page in the system settings opens", async () => {
  await device.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
