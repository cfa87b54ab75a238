/** Route names. A comment lists the route's parameters; `?` marks an optional one. */
export const ROUTES = {
  SERVER_ADDRESS: 'ServerAddress',
  SIGN_IN: 'SignIn',
  CREATE_BUSINESS: 'CreateBusiness',

  TABS: 'Tabs',
  DASHBOARD: 'Dashboard',
  SALES: 'Sales',
  COUNTER: 'Counter',
  ITEMS: 'Items', // tab?, stockFilter?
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

  QUEUE: 'Queue',
  REVIEW: 'Review',
  MY_SALES: 'MySales',
  UNCOVERED_SALES: 'UncoveredSales', // storeId, day

  FORGOT_PASSWORD: 'ForgotPassword', // email?
  RECOVERY_CODE: 'RecoveryCode',
  EMPLOYEES: 'Employees',
  EMPLOYEE_DETAIL: 'EmployeeDetail', // memberId
  EMPLOYEE_FORM: 'EmployeeForm', // memberId?
  MY_TIME: 'MyTime',
  TIME_HISTORY: 'TimeHistory', // memberId?, range?
  TIME_ENTRY: 'TimeEntry', // timeEntryId
  TIME_ENTRY_FORM: 'TimeEntryForm', // memberId or timeEntryId
  MY_LEAVE: 'MyLeave',
  LEAVE_FORM: 'LeaveForm', // memberId?
  LEAVE_REQUESTS: 'LeaveRequests',
  TEAM_CALENDAR: 'TeamCalendar',

  SUPPLIERS: 'Suppliers',
  SUPPLIER_DETAIL: 'SupplierDetail', // supplierId
  SUPPLIER_FORM: 'SupplierForm', // supplierId?
  PURCHASES: 'Purchases', // tab?, isOverdue?
  DELIVERY_NOTE: 'DeliveryNote', // deliveryNoteId
  DELIVERY_NOTE_FORM: 'DeliveryNoteForm', // deliveryNoteId?, supplierId?
  INVOICE: 'Invoice', // invoiceId
  INVOICE_FORM: 'InvoiceForm', // invoiceId?, supplierId?
  CUSTOMERS: 'Customers',
  CUSTOMER_DETAIL: 'CustomerDetail', // customerId
  CUSTOMER_FORM: 'CustomerForm', // customerId?
  CUSTOMER_STATEMENT: 'CustomerStatement', // customerId
  TREASURY: 'Treasury',
  TREASURY_PAYMENT: 'TreasuryPayment', // paymentId
  TREASURY_PAYMENT_FORM: 'TreasuryPaymentForm', // direction, partyId?, docId?

  ITEM_STOCK: 'ItemStock', // itemId
  TRANSFER: 'Transfer', // transferId
  TRANSFER_FORM: 'TransferForm', // transferId?
  TRANSFER_RECEIPT: 'TransferReceipt', // transferId
  CUTTINGS: 'Cuttings',
  CUTTING: 'Cutting', // cuttingId
  CUTTING_FORM: 'CuttingForm', // itemId
  WASTE: 'Waste',
  STOCK_COUNTS: 'StockCounts',
  STOCK_COUNT: 'StockCount', // stockCountId
  STOCK_COUNT_REVIEW: 'StockCountReview', // stockCountId

  BULK_PRICES: 'BulkPrices',
  PRICE_CHANGE: 'PriceChange', // priceChangeId
  LABELS: 'Labels', // itemIds?
  LABEL_PREVIEW: 'LabelPreview',
  LABEL_LAYOUTS: 'LabelLayouts',

  SCALES: 'Scales',
  SCALE_PRICES: 'ScalePrices',
  UNMATCHED_TICKETS: 'UnmatchedTickets',
  IMPORTS: 'Imports', // kind?
  IMPORT: 'Import', // importId
  IMPORT_MAPPING: 'ImportMapping', // importId

  REPORTS: 'Reports',
  REPORT_TABLE: 'ReportTable',
  EXPORTS: 'Exports',
};
