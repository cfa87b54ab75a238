import logins from '../../dev/logins.json';
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { presentCode } from '../support/labels';
import { openFromMore } from '../support/navigation';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { failRequests, stallRequests } from './loadStates';

defineCaptures('bulk prices and labels', async ({ phone, t, capture }) => {
  async function decreaseByPercent(percent) {
    await phone.tapButton(matchPrefix(`${t('prices.change')}:`));
    await phone.tapTab(t('prices.decrease'));
    await phone.fillFields({ [t('prices.changeTypes.percent')]: percent });
    await capture('bulk-prices-amount');
    await phone.tapButton(t('common.done'));
  }

  await phone.signIn(logins.owner);
  await openFromMore(phone, matchPrefix(t('prices.title')));
  await capture('bulk-prices');
  await phone.tapButton(matchPrefix(t('labels.chooseItems')));
  await capture('bulk-prices-categories');
  await phone.chooseOption('Beef');
  await decreaseByPercent('35');
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('bulk-prices-preview');
  await decreaseByPercent('100');
  await expect(phone.getByRole('alert')).toContainText(/0[.,]01/);
  await capture('bulk-prices-invalid');

  await phone.tapButton(t('common.back'));
  await phone.tapButton(matchPrefix(t('prices.title')));
  await phone.tapButton(matchPrefix(t('prices.changedCount', { count: 7 })));
  await capture('price-change');
  await phone.tapButton(t('prices.undoChange'));
  await capture('price-change-undo');
  await phone.tapButton(t('common.cancel'));

  await phone.tapButton(t('prices.printLabels'));
  await phone.tapButton(t('labels.setAllCopies'));
  await phone.fillFields({ [t('labels.copiesOfEach')]: '900' });
  await phone.tapButton(t('common.apply'));
  await capture('labels-copies-invalid');
  await phone.fillFields({ [t('labels.copiesOfEach')]: '4' });
  await phone.tapButton(t('common.apply'));
  await phone.tapButton(t('labels.chooseItems'));
  await phone.getByRole('checkbox', /Brisket/).click();
  await capture('labels-selection');
  await phone.tapButton(t('common.done'));
  await capture('labels');
  await phone.tapButton(t('labels.previewCount', { count: 29 }));
  await phone.getButton(t('labels.startLater')).dblclick();
  await capture('label-preview');
  await phone.tapTab(t('labels.formats.sheet14'));
  await capture('label-preview-wide');
});

defineCaptures('scanning and scale labels', async ({ phone, t, capture }) => {
  await phone.signIn(logins.owner, '/?camera=blocked');
  await openFromMore(phone, t('settings.title'));
  await phone.tapButton(matchPrefix(t('settings.scaleLabels')));
  await capture('label-layouts');
  await phone.tapButton(matchPrefix(t('labels.layouts.titles.weight')));
  await phone.fillFields({ [t('labels.layouts.sampleCode')]: '2100101007507' });
  await capture('label-layout-form');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.discard'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));

  await phone.tapTab(t('counter.title'));
  await phone.tapButton(t('scanning.scanBarcode'));
  await capture('scanner-blocked');
  await phone.tapButton(t('scanning.cameraProblems.blocked'));
  await phone.tapButton(t('scanning.scanBarcode'));
  await presentCode(phone, '2100101007507');
  await capture('scanner');
});

defineCaptures('labels of a new shop', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  await shop.createItem({
    name: 'Jamón ibérico de bellota, hand-carved and cured for thirty-six months',
    unit: 'kg',
    price: '1189.00',
    barcode: 'SUPPLIER-LOT-ABCDEFGHIJ',
  });
  await phone.signIn(shop.login);
  await phone.tapTab(t('counter.title'));
  await phone.tapButton(t('scanning.scanBarcode'));
  await presentCode(phone, '4006381333931');
  await capture('scanner-unknown-code');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('scanning.scanBarcode'));
  await presentCode(phone, '2100101007507');
  await phone.getByRole('radio').first().click();
  await capture('scanner-readings');
  await phone.tapButton(t('scanning.noneOfThese'));
  await capture('scanner-no-reading');
  await phone.tapButton(matchPrefix(t('scanning.scaleLabel')));
  await phone.fillFields({ [t('labels.layouts.sampleCode')]: '2340119005006' });
  await phone.tapButton(t('labels.layouts.save'));
  await capture('label-layout-invalid');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.discard'));

  await openFromMore(phone, t('settings.title'));
  await phone.tapButton(matchPrefix(t('settings.scaleLabels')));
  await capture('label-layouts-empty');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton(matchPrefix(t('prices.title')));
  await capture('bulk-prices-empty');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('labels.title'));
  await capture('labels-empty');
  await phone.tapButton(t('labels.chooseItems'));
  await phone.getByRole('checkbox', /Jamón/).click();
  await phone.tapButton(t('common.done'));
  await phone.tapButton(t('labels.previewCount', { count: 1 }));
  await phone.tapTab(t('labels.formats.single'));
  await capture('label-preview-too-long');
});

defineCaptures(
  'prices and labels loading, failing and offline',
  async ({ phone, t, capture }) => {
    const previewUrl = '**/api/price-changes/preview';
    await phone.signIn(logins.owner);
    await openFromMore(phone, matchPrefix(t('prices.title')));
    await stallRequests(phone, previewUrl);
    await phone.tapButton(matchPrefix(t('labels.chooseItems')));
    await phone.chooseOption('Beef');
    await capture('bulk-prices-loading', { isLoading: true });

    await failRequests(phone, previewUrl);
    await phone.tapButton(t('prices.increase'));
    await expect(phone.getButton(t('prices.previewFailed'))).toBeVisible();
    await capture('bulk-prices-error');

    await phone.setOffline(true);
    await phone.tapButton(t('prices.increase'));
    await expect(phone.getText(t('prices.previewOffline'))).toBeVisible();
    await capture('bulk-prices-offline');
    await phone.tapButton(t('common.back'));
    await phone.tapButton(matchPrefix(t('labels.title')));
    await capture('labels-offline');
  },
);
