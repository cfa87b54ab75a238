import { TurboModuleRegistry } from 'react-native';

import { getDevelopmentServerUrl } from './developmentServer';

afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'an Android emulator',
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:8000',
  ],
  [
    'a phone on the same network',
    'http://laptop.local:8081/index.bundle',
    'http://laptop.local:8000',
  ],
  ['an embedded bundle', 'file:///Kilotill.app/main.jsbundle', null],
])('derives the API address for %s', (_name, scriptURL, expected) => {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });

  expect(getDevelopmentServerUrl()).toBe(expected);
});
