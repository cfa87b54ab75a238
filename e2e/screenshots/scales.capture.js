import logins from '../../dev/logins.json';
import { registerShop } from '../support/api';
import { expect } from '../support/fixtures';
import { signInAndOpenFromMore } from '../support/navigation';
import { sendTickets } from '../support/scales';
import { defineCaptures, matchPrefix } from './defineCaptures';
import { captureLoadStates } from './loadStates';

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

defineCaptures('scales loading, failing and offline', async context => {
  const { phone, t } = context;
  /** Opens the screen behind `buttonName` while `path` hangs and then fails, and retries. */
  function captureRequestStates(name, path, buttonName) {
    return captureLoadStates(context, {
      name,
      urlPattern: `**/api/${path}`,
      openScreen: () => phone.tapButton(matchPrefix(buttonName)),
    });
  }

  await phone.signIn((await registerShop()).login);
  await phone.tapTab(t('settings.more'));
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

defineCaptures('loaded scales offline', async ({ phone, t, capture }) => {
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
  await capture('scales-loaded-offline');
});

defineCaptures('unusual tickets', async ({ phone, t, capture }) => {
  const shop = await registerShop();
  await sendTickets(
    shop,
    { plu: shop.burger.plu },
    {
      plu: shop.mince.plu,
      at: '2099-01-01T10:00:00',
      terminalRef: 'Front scale',
    },
  );
  await signInAndOpenFromMore(
    phone,
    shop.login,
    matchPrefix(t('scales.title')),
  );
  await capture('scales-wrong-clock');
  await phone.tapButton(matchPrefix(t('scales.unmatchedTickets')));
  await capture('unmatched-weighed');
  await phone.tapButton(matchPrefix(`PLU ${shop.burger.plu}`));
  await capture('unmatched-plu-weighed');
});
