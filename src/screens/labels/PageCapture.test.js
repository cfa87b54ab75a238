import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { dropRequest, mockApi } from '../../../dev/testing/mockApi';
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

function getOffScreenPage() {
  const [page] = screen.container.queryAll(
    ({ props }) =>
      Boolean(props.onLayout) &&
      [props.style].flat().some(style => style?.width === PAGE_WIDTH),
  );
  return page;
}

/** Reports the layout of the off-screen page, as the native renderer would. */
async function layOutPage() {
  await screen.findByRole('progressbar');
  await fireEvent(getOffScreenPage(), 'layout');
}

async function openPreview({ captureView, copyCount, getItem = () => BURGER }) {
  mockApi({ 'GET /items': () => ({ results: [getItem()], nextCursor: null }) });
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

test('a label is printed with the current price, not the cached one', async () => {
  const getItem = jest.fn(() => BURGER);
  await openPreview({ copyCount: 1, getItem });
  getItem.mockReturnValue({ ...BURGER, price: '2.43' });

  await pressControl('Print or share');

  await screen.findByRole('progressbar');
  expect(
    within(getOffScreenPage()).getByText('€2.43', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

test('nothing is printed when the prices cannot be reloaded', async () => {
  const getItem = jest.fn(() => BURGER);
  await openPreview({ copyCount: 1, getItem });
  getItem.mockImplementation(dropRequest);

  await pressControl('Print or share');

  expect(
    await screen.findByText(
      "The current prices couldn't be loaded, so nothing was printed. Try again.",
    ),
  ).toBeOnTheScreen();
  expect(getOffScreenPage()).toBeUndefined();
});
