import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddIcon, MoreIcon } from '../../assets/icons';
import {
  IconButton,
  ScreenContainer,
  SegmentedControl,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDisclosure } from '../../hooks';
import { StockTab } from '../stock/levels/StockTab';
import { StoreSwitchButton } from '../settings/StoreSwitchButton';
import { TransferTab } from '../stock/transfers/TransferTab';
import { CatalogTab, useCatalogFilter } from './CatalogTab';
import { ItemToolsSheet } from './ItemToolsSheet';

const TABS = ['catalog', 'stock', 'transfers'];

export const ItemListScreen = observer(function ItemListScreen({
  navigation,
  route,
}) {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const { tab, setTab, request } = useRequestedTab(route.params);
  const catalogFilter = useCatalogFilter();
  const toolsSheet = useDisclosure();
  const hasSeveralStores = profile.activeStores.length > 1;

  const actions = (
    <>
      {tab === 'catalog' && (
        <IconButton
          icon={AddIcon}
          label={t('items.newItem')}
          size={28}
          requiresConnection
          onPress={() =>
            navigation.navigate(ROUTES.ITEM_FORM, {
              initialValues: {
                categoryId: catalogFilter.filter.categoryId ?? null,
              },
            })
          }
        />
      )}
      {tab === 'transfers' && hasSeveralStores && (
        <IconButton
          icon={AddIcon}
          label={t('transfers.newTransfer')}
          size={28}
          requiresConnection
          onPress={() => navigation.navigate(ROUTES.TRANSFER_FORM)}
        />
      )}
      <IconButton
        icon={MoreIcon}
        label={t('stock.tools')}
        onPress={toolsSheet.open}
      />
    </>
  );

  return (
    <ScreenContainer
      title={t('items.title')}
      subtitle={hasSeveralStores && profile.currentStore.name}
      leading={<StoreSwitchButton />}
      actions={actions}
      toolbar={
        <SegmentedControl
          options={TABS.map(value => ({
            value,
            label: t(`stock.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'catalog' && <CatalogTab {...catalogFilter} />}
      {tab === 'stock' && (
        <StockTab key={request.number} initialFilter={request.stockFilter} />
      )}
      {tab === 'transfers' && <TransferTab />}
      {toolsSheet.isOpen && (
        <ItemToolsSheet
          showsCatalogTools={tab === 'catalog'}
          onClose={toolsSheet.close}
        />
      )}
    </ScreenContainer>
  );
});

/**
 * The selected tab. Each navigation creates a new `params` object, so an equal request is applied
 * again; `request.number` then increases, which resets the Stock tab's search and filter.
 */
function useRequestedTab(params) {
  const [request, setRequest] = useState({ tab: TABS[0], number: 0 });
  if (TABS.includes(params?.tab) && params !== request.params) {
    setRequest({ ...params, params, number: request.number + 1 });
  }
  return {
    tab: request.tab,
    setTab: tab => setRequest({ ...request, tab, stockFilter: undefined }),
    request,
  };
}
