import { act, screen } from '@testing-library/react-native';

import { mockApi } from '../../../dev/testing/mockApi';
import { buildTokens, PROFILE } from '../../../dev/testing/records';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openScanner({
  status = 'granted',
  member = PROFILE.member,
  ...overrides
} = {}) {
  mockApi({
    'POST /auth/refresh': () => buildTokens(member),
    'GET /profile': () => ({ ...PROFILE, member }),
  });
  const device = {
    BarcodeCamera: jest.fn(() => null),
    openAppSettings: jest.fn(),
    playScanVibration: jest.fn(),
    requestCamera: async () => ({ status, camera: { hasTorch: true } }),
    ...overrides,
  };
  await renderApp({ device });
  await pressControl('Counter', 'tab');
  await pressControl('Scan a barcode');
  return {
    device,
    getCameraProps: () => device.BarcodeCamera.mock.lastCall[0],
  };
}

test('a code in many frames adds one unit and vibrates once', async () => {
  const { device, getCameraProps } = await openScanner();

  for (let frame = 0; frame < 5; frame++) {
    await act(() => getCameraProps().onCodes(['050000463916']));
  }

  expect(screen.getByRole('button', { name: 'Charge €2.21' })).toBeEnabled();
  expect(device.playScanVibration).toHaveBeenCalledTimes(1);
});

test('the torch is untouched until its button is pressed', async () => {
  const { getCameraProps } = await openScanner();
  const torchModes = [getCameraProps().torchMode];

  for (const name of ['Turn the torch on', 'Turn the torch off']) {
    await pressControl(name);
    torchModes.push(getCameraProps().torchMode);
  }

  expect(torchModes).toEqual([undefined, 'on', 'off']);
});

test.each([
  ['denied', { status: 'denied' }, /^Scanning needs the camera/],
  ['blocked', { status: 'blocked' }, /^The camera is off for Kilotill/],
  ['missing', { status: 'missing' }, /^This device has no camera/],
  [
    'failing',
    { requestCamera: () => Promise.reject(new Error('No provider')) },
    /^The camera isn't working/,
  ],
])(
  'a %s camera shows the search field and the reason',
  async (_name, options, expectedText) => {
    const { device } = await openScanner(options);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.getByLabelText('Name or PLU')).toBeVisible();
    expect(device.BarcodeCamera).not.toHaveBeenCalled();
  },
);

test("a blocked camera leads to the phone's settings", async () => {
  const { device } = await openScanner({ status: 'blocked' });

  await pressControl(/^The camera is off for Kilotill/);

  expect(device.openAppSettings).toHaveBeenCalledTimes(1);
});

test('a camera that fails while open returns to the search field', async () => {
  const { getCameraProps } = await openScanner();

  await act(() => getCameraProps().onError(new Error('Camera is in use')));

  expect(screen.getByText(/^The camera isn't working/)).toBeVisible();
  expect(screen.getByLabelText('Name or PLU')).toBeVisible();
});

test.each([
  [
    '2100101007507',
    "This kind of scale label isn't set up yet. Ask an owner to scan one.",
  ],
  [
    '13404900',
    'No item here has the barcode 13404900. Search by name, or ask an owner to add it.',
  ],
])(
  'an employee who scans the unknown code %s is told to ask an owner',
  async (code, expectedText) => {
    const { getCameraProps } = await openScanner({
      member: { ...PROFILE.member, role: 'employee' },
    });

    await act(() => getCameraProps().onCodes([code]));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
