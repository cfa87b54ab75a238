import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LockIcon } from '../../../assets/icons';
import {
  Card,
  DateField,
  FormScreen,
  ListSkeleton,
  Notice,
  PendingFormScreen,
  QueryView,
  showToast,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppForm,
  useAppStore,
  useFormatter,
  useQuery,
} from '../../../hooks';
import {
  buildInvoiceBody,
  buildInvoiceDraft,
} from '../../../models/purchasing/invoiceDraft';
import { recordLineEdit } from '../../../models/purchasing/purchaseLines';
import { addDaysToDay } from '../../../utils/dates';
import { getSign } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { usePartyOptions } from '../../parties/usePartyOptions';
import { useSnapshotQuery } from '../../parties/useSnapshotQuery';
import { NumberAndDateFields } from '../documents/NumberAndDateFields';
import { SupplierSelectField } from '../suppliers/SupplierSelectField';
import { InvoiceLinesEditor } from './InvoiceLinesEditor';
import { LinkedNotesField } from './LinkedNotesField';
import { NotesDifferenceNotice } from './NotesDifferenceNotice';

export const InvoiceFormScreen = observer(function InvoiceFormScreen({
  route,
}) {
  const { invoiceId, supplierId } = route.params ?? {};
  const { t } = useTranslation();
  const { purchasing } = useAppStore();
  const suppliers = useQuery(purchasing.activeSuppliers);
  const invoice = useQuery(purchasing.invoice, invoiceId, {
    isEnabled: Boolean(invoiceId),
  });
  const title = invoiceId
    ? t('purchasing.editInvoice')
    : t('purchasing.newInvoice');

  if (!suppliers.data || (invoiceId && !invoice.data)) {
    return (
      <PendingFormScreen
        title={title}
        result={suppliers.data ? invoice : suppliers}
      />
    );
  }
  return (
    <InvoiceForm
      title={title}
      initialInvoice={invoice.data}
      suppliers={suppliers.data}
      initialSupplierId={supplierId}
    />
  );
});

/** Keeps the form's `dueDate` at `defaultDueDate` until the user chooses another day. */
function useDefaultDueDate({ getValues, setValue }, defaultDueDate) {
  const appliedDateRef = useRef(getValues('dueDate'));

  useEffect(() => {
    if (getValues('dueDate') === appliedDateRef.current) {
      appliedDateRef.current = defaultDueDate;
      setValue('dueDate', defaultDueDate);
    }
  }, [defaultDueDate, getValues, setValue]);
}

const InvoiceForm = observer(function InvoiceForm({
  title,
  initialInvoice,
  suppliers,
  initialSupplierId,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { profile, purchasing } = useAppStore();
  // `lineEdits` apply to these lines. A reloaded invoice may already contain the edits.
  const [invoice] = useState(initialInvoice);
  const today = profile.getToday();
  const getDueDate = (date, party) =>
    invoice?.dueDate ?? addDaysToDay(date, party?.termsDays ?? 0);

  const form = useAppForm({
    defaultValues: {
      supplierId: invoice?.supplierId ?? initialSupplierId ?? null,
      number: invoice?.number ?? '',
      date: invoice?.date ?? today,
      dueDate: getDueDate(
        today,
        suppliers.find(({ id }) => id === initialSupplierId),
      ),
      unlinkedNoteIds: [],
      lineEdits: [],
    },
    onSubmit: saveInvoice,
  });
  const values = form.watch();
  const { supplierId } = values;
  const { party: supplier, options } = usePartyOptions({
    activeParties: suppliers,
    detailQuery: purchasing.supplier,
    partyId: supplierId,
  });
  const canLinkNotes = !invoice && supplierId !== null;
  const notesResult = useSnapshotQuery(
    purchasing.uninvoicedNotes,
    { supplierId },
    { isEnabled: canLinkNotes },
  );
  const notes = [...(notesResult.data ?? [])].reverse();
  const draft = buildInvoiceDraft(values, { invoice, supplier, notes });
  useDefaultDueDate(form, getDueDate(values.date, supplier));

  async function saveInvoice(submittedValues, { clientId }) {
    const body = buildInvoiceBody(submittedValues, draft);
    if (invoice) {
      await purchasing.updateInvoice(invoice.id, body);
      navigation.goBack();
    } else {
      const { id } = await purchasing.createInvoice({
        ...body,
        clientId,
        supplierId,
        noteIds: draft.noteIds,
      });
      navigation.replace(ROUTES.INVOICE, { invoiceId: id });
    }
    showToast(t('purchasing.invoiceSaved'));
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={invoice?.supplierName}
      submitTitle={joinDetails(
        t('purchasing.saveInvoice'),
        draft.lines.length > 0 && formatMoney(draft.totals.total),
      )}
    >
      <Card gap="lg">
        {!invoice && <SupplierSelectField form={form} options={options} />}
        <NumberAndDateFields form={form} />
        <DateField
          form={form}
          name="dueDate"
          label={t('purchasing.dueDate')}
          hint={
            supplier && t('purchasing.terms', { count: supplier.termsDays })
          }
        />
      </Card>
      {canLinkNotes && (
        <QueryView
          result={notesResult}
          skeleton={<ListSkeleton rowCount={2} />}
        >
          {() => <LinkedNotesField form={form} notes={notes} />}
        </QueryView>
      )}
      {invoice && getSign(invoice.paid) > 0 ? (
        <Notice
          tone="blue"
          icon={LockIcon}
          message={t('purchasing.linesLocked')}
        />
      ) : (
        <InvoiceLinesEditor
          lines={draft.lines}
          totals={draft.totals}
          pricesExcludeTax={draft.pricesExcludeTax}
          onEdit={edit =>
            form.setValue('lineEdits', recordLineEdit(values.lineEdits, edit), {
              shouldDirty: true,
            })
          }
        />
      )}
      <NotesDifferenceNotice difference={draft.notesDifference} />
    </FormScreen>
  );
});
