import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  Camera,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { BarcodeCamera, requestCamera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useObjectOutput: jest.fn(() => 'scanner output'),
  VisionCamera: {},
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(() => 'scanner output'),
}));

const BACK_CAMERA = { id: 'back', hasTorch: true };

function emitScan(values) {
  if (Platform.OS === 'ios') {
    useObjectOutput.mock.lastCall[0].onObjectsScanned(
      values.map(value => ({ value })),
    );
  } else {
    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(
      values.map(rawValue => ({ rawValue })),
    );
  }
}

function mockCamera({
  status,
  statusAfterRequest,
  cameras = { back: BACK_CAMERA },
}) {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    createDeviceFactory: async () => ({
      getDefaultCamera: position => cameras[position],
    }),
    requestCameraPermission: jest.fn(async () => {
      VisionCamera.cameraPermissionStatus = statusAfterRequest;
      return statusAfterRequest === 'authorized';
    }),
  });
}

test.each([
  ['authorized', { status: 'granted', camera: BACK_CAMERA }],
  ['not-determined', { status: 'denied' }],
  ['denied', { status: 'blocked' }],
])(
  'a request that ends as %s gives %j',
  async (statusAfterRequest, expected) => {
    mockCamera({ status: 'not-determined', statusAfterRequest });

    expect(await requestCamera()).toEqual(expected);
  },
);

test.each([
  ['authorized', 'granted'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])(
  'the permission %s is %s without a request',
  async (status, expectedStatus) => {
    mockCamera({ status });

    expect((await requestCamera()).status).toBe(expectedStatus);
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  },
);

test('a device without a back camera is not asked for the permission', async () => {
  mockCamera({ status: 'not-determined', cameras: {} });

  expect(await requestCamera()).toEqual({ status: 'missing' });
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('a permission request that fails rejects', async () => {
  mockCamera({ status: 'not-determined' });
  VisionCamera.requestCameraPermission.mockRejectedValue(
    new Error('No Activity!'),
  );

  await expect(requestCamera()).rejects.toThrow('No Activity!');
});

test('the camera gets the scanner output and the torch mode', async () => {
  await render(<BarcodeCamera camera={BACK_CAMERA} torchMode="on" />);

  expect(Camera.mock.lastCall[0]).toMatchObject({
    device: BACK_CAMERA,
    outputs: ['scanner output'],
    torchMode: 'on',
  });
});

test('barcodes without text are not reported', async () => {
  const onCodes = jest.fn();
  await render(<BarcodeCamera camera={BACK_CAMERA} onCodes={onCodes} />);

  emitScan([undefined, '13404900']);

  expect(onCodes.mock.calls).toEqual([[['13404900']]]);
});

test.each([
  ['camera', Camera],
  // The decoder of iOS has no errors of its own.
  ...(Platform.OS === 'android' ? [['scanner', useBarcodeScannerOutput]] : []),
])('a failure of the %s is reported', async (_name, source) => {
  const onError = jest.fn();
  await render(<BarcodeCamera camera={BACK_CAMERA} onError={onError} />);

  source.mock.lastCall[0].onError(new Error('Camera is in use'));

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});
