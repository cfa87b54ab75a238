import { Platform } from 'react-native';
import Share from 'react-native-share';

import { shareCsv, shareImages, shareText } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FIRST = { dataUri: 'data:first', fileName: 'labels-1' };
const SECOND = { dataUri: 'data:second', fileName: 'labels-2' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', [FIRST], { urls: ['data:first'], filenames: ['labels-1.png'] }],
  ['android', [FIRST], { url: 'data:first', filename: 'labels-1' }],
  [
    'android',
    [FIRST, SECOND],
    {
      urls: ['data:first', 'data:second'],
      filenames: ['labels-1.png', 'labels-2.png'],
    },
  ],
])('%s shares %j', async (platform, images, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await shareImages(images);

  expect(Share.open).toHaveBeenLastCalledWith({
    ...expectedOptions,
    type: 'image/png',
    failOnCancel: false,
    useInternalStorage: true,
  });
});

test('a file name has no path separator', async () => {
  await shareCsv({ bytes: new Uint8Array([97]).buffer, fileName: 'Bar 24/7' });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:text/csv;base64,YQ=='],
    filenames: ['Bar 24-7.csv'],
  });
});

test('a CSV file has a type that every Android version maps to .csv', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await shareCsv({ bytes: new Uint8Array([97]).buffer, fileName: 'sales' });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'data:text/comma-separated-values;base64,YQ==',
    filename: 'sales',
  });
});

test('closing the share sheet is not an error', async () => {
  // The library's `open` treats a dismissal in this way.
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  await expect(shareText('Ticket 12')).resolves.toBeUndefined();
});

test('a share sheet that fails rejects', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(shareImages([FIRST])).rejects.toThrow('not_available');
});
