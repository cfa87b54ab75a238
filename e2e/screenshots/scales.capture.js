import logins from '../../dev/logins.json';
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { openUploadPage, sendTickets, uploadFile } from '../support/scales';
import { signInAndOpenFromMore } from '../support/navigation';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates } from './loadStates';

const ITEM_LINES = [
  'Name;Category;Unit;Price;PLU;Barcode;Stock;Supplier',
  'Mince;Beef;kg;13,20;101;;12,5;Sierra Meats',
  'Burger;Beef;unit;2,21;105;;;',
  'Jamón ibérico de bellota;Charcuterie;kg;89,90;301;;4;',
  'Chorizo;Charcuterie;kg;14,50;302;;8;',
  'Christmas hamper;Gifts;unit;variable;;;;',
  'Barbecue sauce;Pantry;unit;3,20;;4,80001E+12;;',
];
const TICKET_LINES = [
  'Date,Time,PLU,Weight,Price,Total,Scale',
  '01/02/2026,10:30,101,750,12.00,9.00,Front',
  '01/02/2026,10:34,101,500,12.00,5.50,Front',
  '01/02/2026,10:41,950,420,16.90,7.10,Front',
];

defineCaptures('scales', async ({ phone, t, capture }) => {
  await signInAndOpenFromMore(
    phone,
    logins.owner,
    matchPrefix(t('scales.title')),
  );
  await capture('scales');
  await phone.tapButton(matchPrefix(t('scales.paymentPoint')));
  await phone.tapButton(t('common.save'));
  await capture('scales-payment-point-invalid');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(matchPrefix(t('scales.scalePrices')));
  await capture('scale-prices');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(matchPrefix(t('scales.unmatchedTickets')));
  await capture('unmatched');
  await phone.tapButton(/^PLU 950/);
  await capture('unmatched-plu');
  await phone.tapButton(t('scales.dismiss'));
  await expect(phone.getField(t('common.reason'))).toBeVisible();
  await phone.tapButton(t('scales.dismiss'));
  await capture('unmatched-dismiss-invalid');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('scales.chooseItem'));
  await phone.tapButton(/^Mince/);
  await capture('unmatched-match');
});

defineCaptures('new scales', async ({ phone, t, capture }) => {
  await signInAndOpenFromMore(
    phone,
    (await registerShop()).login,
    matchPrefix(t('scales.title')),
  );
  await capture('scales-empty');
  await phone.tapButton(matchPrefix(t('scales.unmatchedTickets')));
  await capture('unmatched-empty');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(matchPrefix(t('scales.scalePrices')));
  await capture('scale-prices-empty');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('scales.newKey'));
  await phone.fillFields({ [t('common.name')]: 'Deli' });
  await phone.tapButton(t('scales.createKey'));
  await expect(phone.getText(/^kts_/)).toBeVisible();
  await capture('scale-key');
  await phone.tapButton(t('common.done'));
  await phone.tapButton(t('scales.revokeKey', { name: 'Deli' }));
  await capture('scale-key-revoke');
});

defineCaptures('imports', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  const { page } = phone;
  await signInAndOpenFromMore(
    phone,
    shop.login,
    matchPrefix(t('imports.title')),
  );
  await capture('imports-empty');
  await phone.tapButton(t('imports.upload'));
  await capture('imports-link');
  const uploadPage = await openUploadPage(phone, t('imports.openLink'));
  const usedUrl = uploadPage.url();
  await uploadFile(uploadPage, 'price-list.csv', ITEM_LINES);
  await expect(phone.getText('Christmas hamper')).toBeVisible();
  await capture('import-errors');
  await phone.tapButton(matchPrefix(t('imports.mapping')));
  await capture('import-mapping');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(matchPrefix(t('imports.confirm', { records: '3' })));
  await expect(phone.getButton(t('common.done'))).toBeVisible();
  await phone.tapButton(matchPrefix(t('imports.filters.create')));
  await expect(phone.getText('Chorizo')).toBeVisible();
  await capture('import-applied');
  await phone.tapButton(t('common.done'));

  await phone.tapTab(t('imports.kinds.scaleTickets'));
  await phone.tapButton(t('imports.upload'));
  await uploadFile(
    await openUploadPage(phone, t('imports.openLink')),
    'january.csv',
    TICKET_LINES.slice(0, 1),
  );
  await expect(phone.getText(t('imports.failedTitle'))).toBeVisible();
  await capture('import-failed');
  await phone.tapButton(t('common.done'));
  await phone.tapButton(t('imports.upload'));
  await uploadFile(
    await openUploadPage(phone, t('imports.openLink')),
    'february.csv',
    TICKET_LINES,
  );
  await expect(phone.getButton(t('imports.answer'))).toBeVisible();
  await capture('import-question');
  await phone.tapButton(t('imports.answer'));
  await phone.tapButton(t('imports.updatePreview'));
  await capture('import-mapping-invalid');
  await phone.chooseOption(t('imports.settings.dateOrder.dayFirst'));
  await phone.tapButton(t('imports.updatePreview'));
  await expect(phone.getText('Mince')).toBeVisible();
  await capture('import-tickets');

  // A real import of this size ends before it can be captured.
  const [job] = (await shop.api.get('/imports')).results;
  const progress = {
    status: 'processing',
    confirmedAt: job.createdAt,
    appliedCount: 18500,
    applicableCount: 50000,
  };
  await page.route('**/imports/availability', route =>
    route.fulfill({ json: { isAvailable: false } }),
  );
  await page.route(`**/imports/${job.id}`, route =>
    route.fulfill({ json: { ...job, ...progress } }),
  );
  await phone.tapButton(matchPrefix(t('imports.confirm', { records: '3' })));
  await expect(phone.getText(t('imports.waitingTitle'))).toBeVisible();
  await capture('import-progress-unavailable', { isLoading: true });
  await phone.tapButton(t('common.back'));
  await capture('imports-unavailable');

  await page.goto(usedUrl);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('upload-page-expired');
  const { path } = await shop.api.post('/imports/upload-links', {
    kind: 'items',
    storeId: shop.store.id,
  });
  await page.evaluate(
    hash => window.location.assign(hash),
    path.slice(path.indexOf('#')),
  );
  await expect(page.locator('form')).toBeVisible();
  await capture('upload-page');
});

defineCaptures('scales loading and failing', async context => {
  const { phone, t } = context;
  /** Opens the screen behind `buttonName` while `path` hangs and then fails, and retries. */
  function captureRequestStates(name, path, buttonName) {
    return captureLoadStates(context, {
      name,
      urlPattern: `**/api/${path}`,
      openScreen: () => phone.tapButton(matchPrefix(buttonName)),
      hasOfflineState: false,
    });
  }

  await phone.signIn((await registerShop()).login);
  await phone.tapTab(t('settings.more'));
  await captureRequestStates('imports', 'imports?*', t('imports.title'));
  await phone.tapButton(t('common.back'));
  await captureRequestStates('scales', 'scale/overview?*', t('scales.title'));
  await captureRequestStates(
    'unmatched',
    'scale/unmatched-plus*',
    t('scales.unmatchedTickets'),
  );
  await phone.tapButton(t('common.back'));
  await captureRequestStates(
    'scale-prices',
    'scale/price-differences?*',
    t('scales.scalePrices'),
  );
});

defineCaptures('scales offline', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  await sendTickets(shop, { plu: 950 });
  await signInAndOpenFromMore(
    phone,
    shop.login,
    matchPrefix(t('scales.title')),
  );
  await phone.tapButton(matchPrefix(t('scales.unmatchedTickets')));
  await expect(phone.getButton(/^PLU 950/)).toBeVisible();
  await phone.setOffline(true);
  await phone.tapButton(/^PLU 950/);
  await capture('unmatched-plu-offline');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));
  await capture('scales-offline');
  await phone.tapButton(t('scales.importTickets'));
  await capture('imports-offline');
});
