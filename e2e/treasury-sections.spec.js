import { openTill } from './support/api';
import { expect, test } from './support/fixtures';
import { createInvoice, createSupplier, getDay } from './support/purchasing';
import { openFromMore } from './support/navigation';

test('an overdue invoice is paid from Review and shows in the cash session', async ({
  phone,
  shop,
}) => {
  await openTill(shop, '100.00');
  await createInvoice(shop, await createSupplier(shop), { date: getDay(-37) });
  await openFromMore(
    phone,
    /^Review/,
    /7 days overdue$/,
    'Record payment',
    'Full amount',
  );

  await phone.getByRole('combobox', 'Method').selectOption('cash');
  await phone.tapButton('Save payment');

  await expect(phone.getText('Paid')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getByRole('heading', 'Review')).toBeVisible();
  await expect(phone.getText('Overdue invoices')).toBeHidden();
  await phone.tapButton('Back');
  await phone.tapButton('Cash');
  await expect(phone.getButton(/^Sierra Meats/)).toContainText(
    'Supplier payment−€70.00',
  );
});
