const logins = require('../logins.json');

const ITEMS = [
  { name: 'Mince', unit: 'kg', price: '12.00', plu: 101 },
  { name: 'Ribeye', unit: 'kg', price: '29.90', plu: 102 },
  { name: 'Burger', unit: 'unit', price: '2.21', plu: 105 },
];

function seedRecords(records) {
  const { id: businessId } = records.addRecord('/business', {
    name: 'Ortega Butchers',
    currency: 'EUR',
    defaultTaxRate: '10',
    timeZone: 'Europe/Madrid',
  });
  records.addRecord('/stores', { businessId, name: 'Market Hall' });
  for (const [role, login] of Object.entries(logins)) {
    records.addRecord('/members', {
      businessId,
      role,
      status: 'active',
      canSell: true,
      ...login,
    });
  }
  const category = records.addRecord('/categories', {
    businessId,
    name: 'Beef',
  });
  for (const item of ITEMS) {
    records.addRecord('/items', {
      businessId,
      categoryId: category.id,
      taxRate: '10',
      ...item,
    });
  }
}

module.exports = { seedRecords };
