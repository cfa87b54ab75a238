import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureView } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', { width: 2480, height: 3508 }],
  ['ios', { width: 1240, height: 1754, useRenderInContext: true }],
])(
  '%s captures A4 at 300 dpi on a 2x screen with %j',
  async (platform, expectedOptions) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(2);

    await captureView('view', { width: 2480, height: 3508 });

    expect(captureRef).toHaveBeenLastCalledWith('view', {
      format: 'png',
      result: 'data-uri',
      ...expectedOptions,
    });
  },
);

test('iOS renders the layers of a view that has no pixel size', async () => {
  await captureView('view');

  expect(captureRef).toHaveBeenLastCalledWith('view', {
    format: 'png',
    result: 'data-uri',
    useRenderInContext: true,
  });
});

test('a capture resolves to its data URI', async () => {
  captureRef.mockResolvedValueOnce('data:image/png;base64,AA==');

  expect(await captureView('view')).toBe('data:image/png;base64,AA==');
});

test('a capture that fails rejects', async () => {
  captureRef.mockRejectedValueOnce(new Error('Failed to snapshot view'));

  await expect(captureView('view')).rejects.toThrow('Failed to snapshot view');
});
