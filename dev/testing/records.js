/** API records for Jest tests. */

export const STORE = {
  id: 'store-1',
  businessId: 'business-1',
  name: 'Market Hall',
  active: true,
};

export const PROFILE = {
  email: 'owner@example.com',
  member: {
    id: 'member-1',
    businessId: 'business-1',
    name: 'Ana Ortega',
    role: 'owner',
    status: 'active',
    canSell: true,
  },
  business: {
    id: 'business-1',
    name: 'Ortega Butchers',
    currency: 'EUR',
    defaultTaxRate: '10',
    timeZone: 'Europe/Madrid',
    taxId: null,
    address: null,
    labelLayouts: [],
  },
  stores: [STORE],
};

export const MINCE = {
  id: 'item-1',
  categoryId: 'category-1',
  name: 'Mince',
  unit: 'kg',
  price: '12.00',
  taxRate: '10',
  barcode: null,
  plu: 101,
  isLowStock: false,
};

export const BURGER = {
  ...MINCE,
  id: 'item-2',
  name: 'Burger',
  unit: 'unit',
  price: '2.21',
  barcode: '0050000463916',
  plu: 105,
};

export const CATALOG = {
  storeId: STORE.id,
  openCashSessionId: 'session-1',
  categories: [{ id: 'category-1', name: 'Beef' }],
  items: [MINCE, BURGER],
  topSellerIds: [],
  customers: [],
};

export const DASHBOARD = {
  hasItems: true,
  hasSales: true,
  hasRecoveryCode: true,
  date: '2027-01-09',
  currentHour: 12,
  salesTotal: '0.00',
  ticketCount: 0,
  averageTicket: '0.00',
  cashBalance: null,
  lowStockCount: 0,
  lastWeekSalesTotal: '0.00',
  hourlySales: [],
  recentSales: [],
};

let tokenCount = 0;

/** Returns a token response whose unsigned access token differs from every earlier one. */
export function buildTokens(member = PROFILE.member) {
  const claims = {
    sub: member.id,
    role: member.role,
    businessId: member.businessId,
    jti: ++tokenCount,
  };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return {
    accessToken: `header.${payload}.signature`,
    refreshToken: 'refresh-token',
    member,
  };
}
