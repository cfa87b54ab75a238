import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CreateCard,
  ListSkeleton,
  PagedList,
  SegmentedControl,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAppStore, useQuery } from '../../../hooks';
import { combineResults } from '../../../utils/combineResults';
import { getSign } from '../../../utils/money';
import { MessageCard } from '../../parties/MessageCard';
import { PartyCard } from '../../parties/PartyCard';
import { PartyScreen } from '../../parties/PartyScreen';
import { PaymentRow } from '../../treasury/PaymentRow';
import { DeliveryNoteRow } from '../delivery-notes/DeliveryNoteRow';
import { DebtFigures } from '../invoices/DebtFigures';
import { InvoiceRow } from '../invoices/InvoiceRow';

const ROW_RENDERERS = {
  notes: note => <DeliveryNoteRow note={note} />,
  invoices: invoice => <InvoiceRow invoice={invoice} />,
  payments: payment => <PaymentRow payment={payment} />,
};

export const SupplierDetailScreen = observer(function SupplierDetailScreen({
  navigation,
  route,
}) {
  const { supplierId } = route.params;
  const { t } = useTranslation();
  const { purchasing, treasury } = useAppStore();
  const [tab, setTab] = useState('invoices');
  const result = useQuery(purchasing.supplier, supplierId);
  const [query, params] = {
    notes: [purchasing.notes, { supplierId }],
    invoices: [purchasing.invoices, { supplierId }],
    payments: [treasury.payments, { partyId: supplierId }],
  }[tab];
  const list = useQuery(query, params);

  const renderHeader = supplier => (
    <>
      <PartyCard
        party={supplier}
        subtitle={t('purchasing.terms', { count: supplier.termsDays })}
      >
        <DebtFigures
          outstandingTotal={supplier.balance}
          overdueTotal={supplier.overdueTotal}
        />
      </PartyCard>
      <SegmentedControl
        options={Object.keys(ROW_RENDERERS).map(value => ({
          value,
          label: t(`purchasing.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'notes' && supplier.active && (
        <CreateCard
          title={t('purchasing.newNote')}
          onPress={() =>
            navigation.push(ROUTES.DELIVERY_NOTE_FORM, { supplierId })
          }
        />
      )}
      {tab === 'invoices' &&
        (supplier.active || supplier.uninvoicedNoteCount > 0) && (
          <CreateCard
            title={t('purchasing.invoiceNoteCount', {
              count: supplier.uninvoicedNoteCount,
            })}
            onPress={() => navigation.push(ROUTES.INVOICE_FORM, { supplierId })}
          />
        )}
    </>
  );

  return (
    <PartyScreen
      title={t('purchasing.supplier')}
      editTitle={t('purchasing.editSupplier')}
      direction="supplierPayment"
      result={result}
      canRecordPayment={getSign(result.data?.balance ?? 0) > 0}
      onEdit={() => navigation.push(ROUTES.SUPPLIER_FORM, { supplierId })}
    >
      {supplier => (
        <PagedList
          result={combineResults(list, result)}
          header={renderHeader(supplier)}
          skeleton={<ListSkeleton rowCount={3} />}
          renderRow={ROW_RENDERERS[tab]}
          emptyState={
            <MessageCard message={t(`purchasing.emptyTabs.${tab}`)} />
          }
        />
      )}
    </PartyScreen>
  );
});
