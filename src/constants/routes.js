/** Route names. A comment lists the route's parameters; `?` marks an optional one. */
export const ROUTES = {
  SERVER_ADDRESS: 'ServerAddress',
  SIGN_IN: 'SignIn',
  CREATE_BUSINESS: 'CreateBusiness',

  TABS: 'Tabs',
  DASHBOARD: 'Dashboard',
  SALES: 'Sales',
  COUNTER: 'Counter',
  ITEMS: 'Items',
  MORE: 'More',

  PAYMENT: 'Payment',
  TICKET: 'Ticket', // sale, cashReceived?
  SALE_DETAIL: 'SaleDetail', // saleId

  CASH: 'Cash',
  CASH_HISTORY: 'CashHistory',
  CASH_SESSION: 'CashSession', // cashSessionId
  CASH_SESSION_SALES: 'CashSessionSales', // cashSessionId

  ITEM_FORM: 'ItemForm', // itemId?, initialValues?
  CATEGORIES: 'Categories',

  SETTINGS: 'Settings',
  PASSWORD: 'Password',
  BUSINESS: 'Business',
  STORES: 'Stores',
  TAXES: 'Taxes',
};
