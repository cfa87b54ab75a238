import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Receipt21Icon, ShopIcon, Wallet3Icon } from '../../assets/icons';
import { ListCard, ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDisclosure } from '../../hooks';
import { CloseTillSheet } from '../cash/CloseTillSheet';
import { OpenTillSheet } from '../cash/OpenTillSheet';
import { QueueLink } from '../queue/QueueLink';
import { MenuLink } from './Menu';
import { StorePickerSheet } from './StorePickerSheet';

export const EmployeeMenu = observer(function EmployeeMenu() {
  const { t } = useTranslation();
  const { catalog, profile } = useAppStore();
  const storePicker = useDisclosure();

  return (
    <>
      <ListCard>
        {profile.activeStores.length > 1 && (
          <ListRow
            icon={ShopIcon}
            tone="warning"
            title={t('common.store')}
            subtitle={profile.currentStore.name}
            hasChevron
            onPress={storePicker.open}
          />
        )}
        {profile.canSell && (
          <MenuLink
            icon={Receipt21Icon}
            title={t('sales.mySales')}
            route={ROUTES.MY_SALES}
          />
        )}
        {profile.canSell && catalog.data && (
          <TillRow
            store={profile.currentStore}
            cashSessionId={catalog.data.openCashSessionId}
          />
        )}
        <QueueLink />
      </ListCard>
      {storePicker.isOpen && <StorePickerSheet onClose={storePicker.close} />}
    </>
  );
});

function TillRow({ store, cashSessionId }) {
  const { t } = useTranslation();
  const openSheet = useDisclosure();
  const closeSheet = useDisclosure();

  return (
    <>
      <ListRow
        icon={Wallet3Icon}
        tone="success"
        title={cashSessionId ? t('cash.countAndClose') : t('cash.openTill')}
        subtitle={cashSessionId ? t('cash.tillIsOpen') : t('cash.tillClosed')}
        hasChevron
        onPress={() =>
          cashSessionId ? closeSheet.openWith(cashSessionId) : openSheet.open()
        }
      />
      {openSheet.isOpen && (
        <OpenTillSheet store={store} onClose={openSheet.close} />
      )}
      {closeSheet.isOpen && (
        <CloseTillSheet
          store={store}
          cashSessionId={closeSheet.value}
          onClose={closeSheet.close}
        />
      )}
    </>
  );
}
