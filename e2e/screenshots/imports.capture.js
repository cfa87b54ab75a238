import { API_URL } from '../support/addresses';
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { openUploadPage, submitFile, uploadFile } from '../support/imports';
import {
  goBack,
  openFromMore,
  signInAndOpenFromMore,
} from '../support/navigation';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates, failRequests } from './loadStates';

const IMPORT_URL = /\/api\/imports\/[0-9a-f-]{36}$/;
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

defineCaptures('item imports', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  await signInAndOpenFromMore(
    phone,
    shop.login,
    matchPrefix(t('imports.title')),
  );
  await capture('imports-empty');
  await phone.tapButton(t('imports.upload'));
  await capture('imports-link');
  await uploadFile(
    await openUploadPage(phone, t('imports.openLink')),
    'price-list.csv',
    ITEM_LINES,
  );
  await expect(phone.getText('Christmas hamper')).toBeVisible();
  await capture('import-errors');
  await phone.tapButton(t('imports.discardFile'));
  await capture('import-discard');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(matchPrefix(t('imports.mapping')));
  await capture('import-mapping');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(matchPrefix(t('imports.confirm', { records: '3' })));
  await expect(phone.getButton(t('common.done'))).toBeVisible();
  await phone.tapButton(matchPrefix(t('imports.filters.create')));
  await expect(phone.getText('Chorizo')).toBeVisible();
  await capture('import-applied');
  await phone.tapButton(t('common.done'));
  await capture('imports');
});

defineCaptures('ticket imports', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  const { page } = phone;
  await signInAndOpenFromMore(
    phone,
    shop.login,
    matchPrefix(t('imports.title')),
  );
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
});

defineCaptures('imports loading, failing and offline', async context => {
  const { phone, t, capture } = context;
  await phone.signIn((await registerShop()).login);
  await captureLoadStates(context, {
    name: 'imports',
    urlPattern: '**/api/imports?*',
    openScreen: () => openFromMore(phone, matchPrefix(t('imports.title'))),
  });
  await phone.tapButton(t('imports.upload'));
  const uploadPage = await openUploadPage(phone, t('imports.openLink'));
  await captureLoadStates(context, {
    name: 'import',
    urlPattern: IMPORT_URL,
    openScreen: () => uploadFile(uploadPage, 'price-list.csv', ITEM_LINES),
  });
  await expect(phone.getText('Christmas hamper')).toBeVisible();

  // This screen opens with the import that is already loaded, so only saving can wait or fail.
  await phone.tapButton(matchPrefix(t('imports.mapping')));
  await failRequests(phone, IMPORT_URL);
  await phone.tapButton(t('imports.updatePreview'));
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('import-mapping-error');
  await phone.page.unroute(IMPORT_URL);
  await phone.setOffline(true);
  await phone.tapButton(t('imports.updatePreview'));
  await expect(phone.getButton(t('imports.updatePreview'))).toBeDisabled();
  await capture('import-mapping-offline');
  await goBack(phone);
  await capture('import-preview-offline');
});

defineCaptures('upload page', async ({ phone: { page }, t, capture }) => {
  const shop = await registerShop();
  const { path } = await shop.api.post('/imports/upload-links', {
    kind: 'items',
    storeId: shop.store.id,
  });
  await page.goto(API_URL + path.replace('language=en', `language=${t.lng}`));
  await expect(page.locator('form')).toBeVisible();
  await capture('upload-page');
  await page.getByRole('button', { name: /^(Upload|Subir)$/ }).click();
  await capture('upload-page-invalid');
  await submitFile(page, 'price-list.csv', ITEM_LINES);
  await capture('upload-page-received');
  await page.reload();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('upload-page-expired');
});
