import { PermissionsAndroid, Platform } from 'react-native';

import { requestLocalNetworkAccess } from './localNetwork';

function mockSystem({ os, version, result }) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('on Android 17, the answer %s gives %s', async (result, expected) => {
  const request = mockSystem({ os: 'android', version: 37, result });

  expect(await requestLocalNetworkAccess()).toBe(expected);
  expect(request).toHaveBeenCalledWith(
    'android.permission.ACCESS_LOCAL_NETWORK',
  );
});

test.each([
  ['android', 36],
  ['ios', '26.0'],
])('%s %s needs no request', async (os, version) => {
  const request = mockSystem({ os, version });

  expect(await requestLocalNetworkAccess()).toBe(true);
  expect(request).not.toHaveBeenCalled();
});
