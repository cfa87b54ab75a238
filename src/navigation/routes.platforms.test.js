import { createNavigationContainerRef } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { mockApi } from '../../dev/testing/mockApi';
import { buildTokens, PROFILE } from '../../dev/testing/records';
import { pressControl, renderApp } from '../../dev/testing/renderApp';
import {
  buildSampleReply,
  SAMPLE_ID,
  SAMPLE_STORES,
} from '../../dev/testing/sampleReplies';
import { ROUTES } from '../constants/routes';
import { listScreens } from '../screens';

const mockContainerProps = {};
jest.mock('@react-navigation/native', () => {
  const library = jest.requireActual('@react-navigation/native');
  return {
    ...library,
    NavigationContainer: props => (
      <library.NavigationContainer {...props} {...mockContainerProps} />
    ),
  };
});

// The error state's button, and the traces of a missing value.
const FAULT_PATTERN = /^Retry$|undefined|NaN|\{\{/;
const EMPLOYEE = { ...PROFILE.member, role: 'employee' };
const SIGNED_OUT = { isSignedIn: false };
const TAB = { isTab: true };

function withId(paramName) {
  return { params: { [paramName]: SAMPLE_ID } };
}

/**
 * What a route needs besides its name. `start` and `controls` reach a screen whose content is
 * prepared on another screen. Every other route opens for an owner without parameters.
 */
const ROUTE_SETUPS = {
  [ROUTES.SERVER_ADDRESS]: SIGNED_OUT,
  [ROUTES.SIGN_IN]: SIGNED_OUT,
  [ROUTES.CREATE_BUSINESS]: SIGNED_OUT,
  [ROUTES.FORGOT_PASSWORD]: { ...SIGNED_OUT, params: { email: '' } },
  [ROUTES.DASHBOARD]: TAB,
  [ROUTES.SALES]: TAB,
  [ROUTES.COUNTER]: TAB,
  [ROUTES.ITEMS]: TAB,
  [ROUTES.MORE]: TAB,
  [ROUTES.MY_TIME]: { ...TAB, member: EMPLOYEE },
  [ROUTES.MY_LEAVE]: { ...TAB, member: EMPLOYEE },
  [ROUTES.MY_SALES]: { member: EMPLOYEE },
  [ROUTES.PAYMENT]: {
    ...TAB,
    start: ROUTES.COUNTER,
    controls: [/Burger/, /Charge/],
  },
  [ROUTES.LABEL_PREVIEW]: {
    start: ROUTES.LABELS,
    params: { itemIds: [SAMPLE_ID] },
    controls: [/Preview/],
  },
  [ROUTES.TICKET]: { params: { sale: buildSampleReply('GET /sales/1') } },
  [ROUTES.UNCOVERED_SALES]: {
    params: { storeId: PROFILE.stores[0].id, day: '2027-01-08' },
  },
  [ROUTES.TREASURY_PAYMENT_FORM]: {
    params: { direction: 'collection', partyId: SAMPLE_ID },
  },
  [ROUTES.REPORT_TABLE]: { params: { kind: 'items' } },
  [ROUTES.LABELS]: { params: { itemIds: [SAMPLE_ID] } },
  [ROUTES.SALE_DETAIL]: withId('saleId'),
  [ROUTES.CASH_SESSION]: withId('cashSessionId'),
  [ROUTES.CASH_SESSION_SALES]: withId('cashSessionId'),
  [ROUTES.ITEM_FORM]: withId('itemId'),
  [ROUTES.EMPLOYEE_DETAIL]: withId('memberId'),
  [ROUTES.EMPLOYEE_FORM]: withId('memberId'),
  [ROUTES.TIME_ENTRY]: withId('timeEntryId'),
  [ROUTES.TIME_ENTRY_FORM]: withId('timeEntryId'),
  [ROUTES.SUPPLIER_DETAIL]: withId('supplierId'),
  [ROUTES.SUPPLIER_FORM]: withId('supplierId'),
  [ROUTES.DELIVERY_NOTE]: withId('deliveryNoteId'),
  [ROUTES.DELIVERY_NOTE_FORM]: withId('deliveryNoteId'),
  [ROUTES.INVOICE]: withId('invoiceId'),
  [ROUTES.INVOICE_FORM]: withId('invoiceId'),
  [ROUTES.CUSTOMER_DETAIL]: withId('customerId'),
  [ROUTES.CUSTOMER_FORM]: withId('customerId'),
  [ROUTES.CUSTOMER_STATEMENT]: withId('customerId'),
  [ROUTES.TREASURY_PAYMENT]: withId('paymentId'),
  [ROUTES.ITEM_STOCK]: withId('itemId'),
  [ROUTES.TRANSFER]: withId('transferId'),
  [ROUTES.TRANSFER_FORM]: withId('transferId'),
  [ROUTES.TRANSFER_RECEIPT]: withId('transferId'),
  [ROUTES.CUTTING]: withId('cuttingId'),
  [ROUTES.CUTTING_FORM]: withId('itemId'),
  [ROUTES.STOCK_COUNT]: withId('stockCountId'),
  [ROUTES.STOCK_COUNT_REVIEW]: withId('stockCountId'),
  [ROUTES.PRICE_CHANGE]: withId('priceChangeId'),
  [ROUTES.IMPORT]: withId('importId'),
  [ROUTES.IMPORT_MAPPING]: withId('importId'),
};

const REGISTERED_ROUTE_NAMES = ['anonymous', 'member', 'seller', 'owner']
  .flatMap(listScreens)
  .map(([name]) => name);
const ROUTE_NAMES = [
  ...new Set([...Object.values(ROUTES), ...REGISTERED_ROUTE_NAMES]),
].filter(name => name !== ROUTES.TABS);

/** Renders the app on the route `name`, and resolves to its navigation once nothing is loading. */
async function openRoute(name, sampleOptions) {
  const {
    start = name,
    params,
    controls = [],
    member = PROFILE.member,
    isSignedIn,
    isTab,
  } = ROUTE_SETUPS[name] ?? {};
  const replyWithSample = ({ route }) => buildSampleReply(route, sampleOptions);
  mockApi({
    'POST /auth/refresh': () => buildTokens(member),
    'GET /profile': () => ({ ...PROFILE, member, stores: SAMPLE_STORES }),
    'GET /dashboard': replyWithSample,
    'GET /time-entries/summary': replyWithSample,
    '*': replyWithSample,
  });
  const state = { routes: [{ name: start, params }] };
  const navigation = createNavigationContainerRef();
  Object.assign(mockContainerProps, {
    ref: navigation,
    initialState: isTab ? { routes: [{ name: ROUTES.TABS, state }] } : state,
  });

  await renderApp({ isSignedIn });
  for (const controlName of controls) {
    await waitUntilLoaded(navigation);
    await pressControl(controlName);
  }
  await waitUntilLoaded(navigation);
  return navigation;
}

function waitUntilLoaded(navigation) {
  return waitFor(() => {
    expect(navigation.isReady()).toBe(true);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
}

beforeEach(() => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  console.error.mockRestore();
  console.warn.mockRestore();
});

// The renderer throws on text outside <Text>, so the zeros expose `count && <View />`.
// That fault is the same on both platforms, and one run finds it.
describe.each([
  ['amounts and true flags', { isZero: false }],
  ...(Platform.OS === 'android'
    ? [['zeros and false flags', { isZero: true }]]
    : []),
])('with %s', (_description, sampleOptions) => {
  test.each(ROUTE_NAMES)('%s renders its data', async name => {
    const navigation = await openRoute(name, sampleOptions);

    expect(navigation.getCurrentRoute().name).toBe(name);
    expect(
      screen.queryAllByText(FAULT_PATTERN).map(text => text.children),
    ).toEqual([]);
    expect(console.error).not.toHaveBeenCalled();
    expect(console.warn).not.toHaveBeenCalled();
  });
});
