import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Edit2Icon, ExportCurveIcon } from '../../../assets/icons';
import {
  IconButton,
  ListCard,
  ListSkeleton,
  QueryView,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppStore,
  useFormatter,
  useQuery,
  useShareView,
} from '../../../hooks';
import { combineResults } from '../../../utils/combineResults';
import { getSign } from '../../../utils/money';
import { PaymentRow } from '../../treasury/PaymentRow';
import { RecordPaymentButton } from '../../treasury/RecordPaymentButton';
import { DeliveryNoteRow } from '../delivery-notes/DeliveryNoteRow';
import {
  CancelDocumentButton,
  CancellationNotice,
} from '../documents/DocumentCancellation';
import { InvoiceCard } from './InvoiceCard';
import { InvoiceLinesSection } from './InvoiceLinesSection';
import { NotesDifferenceNotice } from './NotesDifferenceNotice';

const MAX_CARD_LINE_COUNT = 20;

export const InvoiceScreen = observer(function InvoiceScreen({
  navigation,
  route,
}) {
  const { invoiceId } = route.params;
  const { t } = useTranslation();
  const { purchasing, treasury } = useAppStore();
  const payments = useQuery(treasury.allPayments, { docId: invoiceId });
  const result = combineResults(
    useQuery(purchasing.invoice, invoiceId),
    payments,
  );
  const invoice = result.data;
  const { viewRef, share, isSharing } = useShareView(
    `invoice-${invoice?.number.replace(/\W+/g, '-')}`,
  );

  const actions = invoice && (
    <>
      <IconButton
        icon={ExportCurveIcon}
        label={t('common.share')}
        isDisabled={isSharing}
        onPress={share}
      />
      {invoice.status !== 'cancelled' && (
        <IconButton
          icon={Edit2Icon}
          label={t('purchasing.editInvoice')}
          requiresConnection
          onPress={() => navigation.push(ROUTES.INVOICE_FORM, { invoiceId })}
        />
      )}
    </>
  );

  return (
    <ScreenContainer
      title={t('purchasing.invoice')}
      actions={actions}
      footer={
        invoice &&
        getSign(invoice.outstanding) > 0 && (
          <RecordPaymentButton
            direction="supplierPayment"
            partyId={invoice.supplierId}
            docId={invoiceId}
          />
        )
      }
    >
      <ScrollContent onRefresh={result.load}>
        <QueryView
          result={result}
          skeleton={<ListSkeleton headerHeight={220} rowCount={3} />}
        >
          {() => (
            <InvoiceContent
              cardRef={viewRef}
              invoice={invoice}
              payments={payments.data}
            />
          )}
        </QueryView>
      </ScrollContent>
    </ScreenContainer>
  );
});

function InvoiceContent({ cardRef, invoice, payments = [] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { purchasing } = useAppStore();
  const fitsCard = invoice.lines.length <= MAX_CARD_LINE_COUNT;

  return (
    <>
      <CancellationNotice record={invoice} />
      <InvoiceCard ref={cardRef} invoice={invoice} showsLines={fitsCard} />
      <NotesDifferenceNotice
        difference={invoice.notes.length > 0 ? invoice.notesDifference : null}
      />
      {payments.length > 0 && (
        <>
          <SectionHeader title={t('purchasing.tabs.payments')} />
          <ListCard>
            {payments.map(payment => (
              <PaymentRow
                key={payment.id}
                payment={payment}
                docId={invoice.id}
              />
            ))}
          </ListCard>
        </>
      )}
      {invoice.notes.length > 0 && (
        <>
          <SectionHeader title={t('purchasing.tabs.notes')} />
          <ListCard>
            {invoice.notes.map(note => (
              <DeliveryNoteRow key={note.id} note={note} />
            ))}
          </ListCard>
        </>
      )}
      {!fitsCard && <InvoiceLinesSection invoice={invoice} />}
      {invoice.status !== 'cancelled' && getSign(invoice.paid) === 0 && (
        <CancelDocumentButton
          title={t('purchasing.cancelInvoice')}
          number={invoice.number}
          message={t('purchasing.cancelInvoiceMessage', {
            total: formatMoney(invoice.total),
          })}
          onCancel={body => purchasing.cancelInvoice(invoice.id, body)}
        />
      )}
    </>
  );
}
