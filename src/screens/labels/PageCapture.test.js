import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../dev/testing/mockApi';
import { BURGER } from '../../../dev/testing/records';
import {
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { LABEL_FORMATS } from '../../constants/print';

const PAGE_IMAGE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';
// The width of a 58 mm label at 300 dpi, in points of a 2x screen.
const PAGE_WIDTH = 342.5;

afterEach(() => jest.restoreAllMocks());

/** Reports the layout of the off-screen page, as the native renderer would. */
async function layOutPage() {
  const [page] = screen.container.queryAll(
    ({ props }) =>
      Boolean(props.onLayout) &&
      [props.style].flat().some(style => style?.width === PAGE_WIDTH),
  );
  await fireEvent(page, 'layout');
}

async function openPreview({ captureView, copyCount }) {
  mockApi({ 'GET /items': () => ({ results: [BURGER], nextCursor: null }) });
  const device = {
    captureView: jest.fn(captureView),
    getCaptureScale: () => 2,
    shareImages: jest.fn(),
  };
  await renderApp({ device });
  await pressControl('More', 'tab');
  for (const name of ['Labels', 'Choose items', 'Select all', 'Done']) {
    await pressControl(name);
  }
  await typeText('Copies of Burger', String(copyCount));
  await pressControl(/^Preview/);
  await pressControl('Single', 'tab');
  return device;
}

test('the progress advances after each captured page', async () => {
  await openPreview({ captureView: async () => PAGE_IMAGE, copyCount: 2 });
  await pressControl('Print or share 2 pages');

  await layOutPage();

  await waitFor(() =>
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 2,
      max: 2,
    }),
  );
});

test('a long job is shared batch by batch', async () => {
  jest.replaceProperty(LABEL_FORMATS.single, 'batchSize', 1);
  const device = await openPreview({
    captureView: async () => PAGE_IMAGE,
    copyCount: 2,
  });

  for (const name of ['Print or share page 1', 'Print or share page 2']) {
    await pressControl(name);
    await layOutPage();
  }

  await waitFor(() =>
    expect(device.shareImages.mock.calls).toMatchObject([
      [[{ fileName: expect.stringMatching(/-001$/) }]],
      [[{ fileName: expect.stringMatching(/-002$/) }]],
    ]),
  );
});

test('a failed capture shares nothing and says so', async () => {
  const device = await openPreview({
    captureView: () => Promise.reject(new Error('Out of memory')),
    copyCount: 1,
  });
  await pressControl('Print or share');

  await layOutPage();

  expect(
    await screen.findByText("The labels couldn't be prepared. Try again."),
  ).toBeOnTheScreen();
  expect(device.shareImages).not.toHaveBeenCalled();
});

test('a cancelled capture shares nothing', async () => {
  let finishCapture;
  const device = await openPreview({
    captureView: () => new Promise(resolve => (finishCapture = resolve)),
    copyCount: 1,
  });
  await pressControl('Print or share');
  await layOutPage();
  await waitFor(() => expect(device.captureView).toHaveBeenCalled());

  await pressControl('Cancel');
  await act(async () => finishCapture(PAGE_IMAGE));

  expect(device.shareImages).not.toHaveBeenCalled();
});
