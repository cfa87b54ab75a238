export const customers = {
  en: {
    title: 'Customers',
    customer: 'Customer',
    newCustomer: 'New customer',
    addCustomer: 'Add customer',
    editCustomer: 'Edit customer',
    saveCustomer: 'Save customer',
    noCustomers: 'Add your first customer',
    noCustomersHelp:
      'Sell on account to restaurants and regulars, and collect later.',
    archiveMessage:
      'They can no longer buy on account. Their sales and balance are kept, and you can restore them.',
    creditLimit: 'Credit limit',
    creditLimitHint: 'The most they can owe you. 0 means no credit.',
    limit: 'Credit limit: {{amount}}',
    noCredit: 'No credit',
    outstanding: 'Outstanding',
    debtors: 'Customers who owe',
    availableCredit: 'Available credit',
    inCredit: 'In credit',
    overLimit: 'Over the limit',
    tabs: {
      sales: 'Account sales',
      collections: 'Collections',
    },
    emptyTabs: {
      sales:
        'No account sales yet. At the counter, choose Account when you charge.',
      collections: 'No collections yet. Record one when they pay.',
    },
    saleStatuses: {
      unpaid: 'Unpaid',
      partial: 'Partially paid',
      paid: 'Paid',
      voided: 'Voided',
    },
    statement: 'Statement',
    statementHelp: 'Sales and payments, ready to share',
    statementEmpty: 'No sales or payments in these dates.',
    statementFor: 'Statement for {{name}}',
    statementTruncated:
      'These are the latest {{rowCount}} entries. Choose dates to see earlier ones.',
    openingBalance: 'Previous balance',
    closingBalance: 'Balance',
    paymentReceived: 'Payment',
  },
  es: {
    title: 'Clientes',
    customer: 'Cliente',
    newCustomer: 'Nuevo cliente',
    addCustomer: 'Añadir cliente',
    editCustomer: 'Editar cliente',
    saveCustomer: 'Guardar cliente',
    noCustomers: 'Añade tu primer cliente',
    noCustomersHelp:
      'Vende a cuenta a restaurantes y habituales, y cobra más tarde.',
    archiveMessage:
      'Ya no podrá comprar a cuenta. Se conservan sus ventas y su saldo, y puedes restaurarlo.',
    creditLimit: 'Límite de crédito',
    creditLimitHint: 'Lo máximo que puede deberte. 0 significa sin crédito.',
    limit: 'Límite: {{amount}}',
    noCredit: 'Sin crédito',
    outstanding: 'Pendiente',
    debtors: 'Clientes con deuda',
    availableCredit: 'Crédito disponible',
    inCredit: 'A su favor',
    overLimit: 'Excedido',
    tabs: {
      sales: 'Ventas a cuenta',
      collections: 'Cobros',
    },
    emptyTabs: {
      sales:
        'Aún no hay ventas a cuenta. En el mostrador, elige A cuenta al cobrar.',
      collections: 'Aún no hay cobros. Registra uno cuando pague.',
    },
    saleStatuses: {
      unpaid: 'Pendiente',
      partial: 'Cobro parcial',
      paid: 'Cobrado',
      voided: 'Anulado',
    },
    statement: 'Extracto',
    statementHelp: 'Ventas y pagos, para compartir',
    statementEmpty: 'No hay ventas ni pagos en estas fechas.',
    statementFor: 'Extracto de {{name}}',
    statementTruncated:
      'Estos son los últimos {{rowCount}} movimientos. Elige fechas para ver los anteriores.',
    openingBalance: 'Saldo anterior',
    closingBalance: 'Saldo',
    paymentReceived: 'Pago',
  },
};
