import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddIcon, DocumentTextIcon, TruckFastIcon } from '../../assets/icons';
import {
  Button,
  EmptyState,
  IconButton,
  NoResults,
  ScreenContainer,
  SearchField,
  SegmentedControl,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDebouncedValue } from '../../hooks';
import { getPeriodRange } from '../../utils/dates';
import { DeliveryNoteList } from './delivery-notes/DeliveryNoteList';
import { InvoiceList } from './invoices/InvoiceList';
import { PurchaseFilterChips } from './PurchaseFilterChips';

const NO_FILTERS = { supplierId: null, status: null, dates: { period: 'all' } };

export const PurchasesScreen = observer(function PurchasesScreen({
  navigation,
  route,
}) {
  const { isOverdue, tab: initialTab = isOverdue ? 'invoices' : 'notes' } =
    route.params ?? {};
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const [tab, setTab] = useState(initialTab);
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    status: isOverdue ? 'overdue' : null,
  });
  const [typedSearch, setTypedSearch] = useState('');
  const { supplierId, status, dates } = filters;
  const params = {
    search: useDebouncedValue(typedSearch.trim()),
    supplierId,
    ...(status === 'overdue' ? { isOverdue: true } : { status }),
    ...(dates.range ?? getPeriodRange(dates.period, profile.getToday())),
  };
  const showsNotes = tab === 'notes';
  const DocumentList = showsNotes ? DeliveryNoteList : InvoiceList;
  const openForm = () =>
    navigation.push(
      showsNotes ? ROUTES.DELIVERY_NOTE_FORM : ROUTES.INVOICE_FORM,
      { supplierId },
    );

  function changeTab(nextTab) {
    setTab(nextTab);
    setFilters({ ...filters, status: null });
  }

  function clearFilters() {
    setTypedSearch('');
    setFilters(NO_FILTERS);
  }

  return (
    <ScreenContainer
      title={t('purchasing.purchases')}
      actions={
        <IconButton
          icon={AddIcon}
          label={
            showsNotes ? t('purchasing.newNote') : t('purchasing.newInvoice')
          }
          size={28}
          requiresConnection
          onPress={openForm}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            options={['notes', 'invoices'].map(value => ({
              value,
              label: t(`purchasing.tabs.${value}`),
            }))}
            value={tab}
            onChange={changeTab}
          />
          <SearchField
            placeholder={t('purchasing.searchDocuments')}
            value={typedSearch}
            onChangeText={setTypedSearch}
          />
          <PurchaseFilterChips
            tab={tab}
            filters={filters}
            onChange={setFilters}
          />
        </>
      }
    >
      <DocumentList
        params={params}
        emptyState={
          Object.values(params).some(Boolean) ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={showsNotes ? TruckFastIcon : DocumentTextIcon}
              title={t(`purchasing.emptyLists.${tab}.title`)}
              message={t(`purchasing.emptyLists.${tab}.help`)}
            >
              <Button
                title={t(`purchasing.emptyLists.${tab}.action`)}
                requiresConnection
                onPress={openForm}
              />
            </EmptyState>
          )
        }
      />
    </ScreenContainer>
  );
});
