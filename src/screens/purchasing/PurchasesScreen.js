import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddIcon, DocumentTextIcon, TruckFastIcon } from '../../assets/icons';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListSkeleton,
  NoResults,
  PagedList,
  ScreenContainer,
  SearchField,
  SegmentedControl,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAppStore,
  useDebouncedValue,
  useFormatter,
  useQuery,
} from '../../hooks';
import { getPeriodRange } from '../../utils/dates';
import { combineResults } from '../../utils/combineResults';
import { DebtFigures } from './DebtFigures';
import { DeliveryNoteRow } from './DeliveryNoteRow';
import { InvoiceRow } from './InvoiceRow';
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

const DeliveryNoteList = observer(function DeliveryNoteList({
  params,
  emptyState,
}) {
  const { formatDayHeading } = useFormatter();
  const { purchasing } = useAppStore();
  const result = useQuery(purchasing.notes, params, {
    keepsPreviousResult: true,
  });

  return (
    <PagedList
      result={result}
      emptyState={emptyState}
      getSectionTitle={note => formatDayHeading(note.date)}
      renderRow={note => <DeliveryNoteRow note={note} showsSupplier />}
    />
  );
});

const InvoiceList = observer(function InvoiceList({ params, emptyState }) {
  const { purchasing } = useAppStore();
  const list = useQuery(purchasing.invoices, params, {
    keepsPreviousResult: true,
  });
  const summary = useQuery(purchasing.invoicesSummary, params, {
    keepsPreviousResult: true,
  });

  return (
    <PagedList
      result={combineResults(list, summary)}
      header={
        list.data?.results.length > 0 &&
        summary.data && (
          <Card>
            <DebtFigures {...summary.data} />
          </Card>
        )
      }
      skeleton={<ListSkeleton headerHeight={82} />}
      emptyState={emptyState}
      renderRow={invoice => <InvoiceRow invoice={invoice} showsSupplier />}
    />
  );
});
