import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormScreen,
  ListSkeleton,
  PendingFormScreen,
  QueryView,
  ScreenContainer,
  ScrollContent,
  SelectField,
  showToast,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppForm, useAppStore, useFormatter, useQuery } from '../../hooks';
import { parseAllocations } from '../../models/treasury/allocations';
import { parseDecimal, parseOptionalText } from '../../utils/decimalInput';
import { joinDetails } from '../../utils/text';
import { FirstCustomerPrompt } from '../customers/FirstCustomerPrompt';
import { usePartyOptions } from '../parties/usePartyOptions';
import { useSnapshotQuery } from '../parties/useSnapshotQuery';
import { FirstSupplierPrompt } from '../purchasing/suppliers/FirstSupplierPrompt';
import { AllocationFields } from './AllocationFields';
import { PaymentFields } from './PaymentFields';
import { NO_TILL } from './TillField';

export const PaymentFormScreen = observer(function PaymentFormScreen({
  navigation,
  route,
}) {
  const { direction, partyId = null, docId } = route.params;
  const { t } = useTranslation();
  const { cash, customers, purchasing } = useAppStore();
  const isCollection = direction === 'collection';
  const parties = useQuery(
    isCollection ? customers.activeCustomers : purchasing.activeSuppliers,
  );
  const sessions = useQuery(cash.sessions, { status: 'open' });
  const title = t(`treasury.directions.${direction}.record`);

  if (!parties.data || !sessions.data) {
    return (
      <PendingFormScreen
        title={title}
        result={parties.data ? sessions : parties}
      />
    );
  }
  if (parties.data.length === 0 && partyId === null) {
    return (
      <ScreenContainer title={title}>
        <ScrollContent>
          {isCollection ? (
            <FirstCustomerPrompt
              onCreate={() => navigation.replace(ROUTES.CUSTOMER_FORM)}
            />
          ) : (
            <FirstSupplierPrompt
              onCreate={() => navigation.replace(ROUTES.SUPPLIER_FORM)}
            />
          )}
        </ScrollContent>
      </ScreenContainer>
    );
  }
  return (
    <PaymentForm
      title={title}
      direction={direction}
      initialPartyId={partyId}
      docId={docId}
      activeParties={parties.data}
      detailQuery={isCollection ? customers.detail : purchasing.supplier}
      openSessions={sessions.data.results}
    />
  );
});

/** With `docId`, the whole amount goes to that document. */
const PaymentForm = observer(function PaymentForm({
  title,
  direction,
  initialPartyId,
  docId,
  activeParties,
  detailQuery,
  openSessions,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { profile, treasury } = useAppStore();
  const currentSession = openSessions.find(
    ({ storeId }) => storeId === profile.currentStore.id,
  );

  const form = useAppForm({
    values: {
      partyId: initialPartyId,
      amount: '',
      method: direction === 'collection' ? 'cash' : 'transfer',
      // Cash stays outside a till only by the user's choice, also when the till closes meanwhile.
      cashSessionId: currentSession?.id ?? null,
      date: profile.getToday(),
      note: '',
      isManualAllocation: false,
      allocationTexts: {},
    },
    onSubmit: savePayment,
  });
  const partyId = form.watch('partyId');
  const { party, options } = usePartyOptions({
    activeParties,
    detailQuery,
    partyId,
  });
  const documents = useSnapshotQuery(
    treasury.unpaidDocuments,
    { direction, partyId },
    { isEnabled: partyId !== null },
  );
  const target = documents.data?.find(entry => entry.docId === docId);

  async function savePayment(values, { clientId }) {
    const amount = parseDecimal(values.amount);
    const usesTill =
      values.method === 'cash' && values.cashSessionId !== NO_TILL;
    const chosenAllocations = values.isManualAllocation
      ? parseAllocations(values.allocationTexts, documents.data ?? [])
      : null;
    const body = {
      clientId,
      direction,
      partyId,
      amount,
      method: values.method,
      date: values.date,
      note: parseOptionalText(values.note),
      cashSessionId: usesTill ? values.cashSessionId : null,
      allocations: docId ? [{ docId, amount }] : chosenAllocations,
    };
    await treasury.createPayment(body).catch(error => {
      // The only allocation of a payment for `docId` is typed in the amount field.
      const message = docId && error.fields?.['allocations.0.amount'];
      throw message
        ? Object.assign(error, { fields: { amount: message } })
        : error;
    });
    showToast(
      t(`treasury.directions.${direction}.recorded`, {
        amount: formatMoney(amount),
      }),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={docId && joinDetails(target?.number, party?.name)}
      submitTitle={t(`treasury.directions.${direction}.save`)}
    >
      <Card gap="lg">
        {!docId && (
          <SelectField
            form={form}
            name="partyId"
            label={t(`treasury.directions.${direction}.party`)}
            options={options}
          />
        )}
        <PaymentFields
          form={form}
          direction={direction}
          outstanding={docId ? target?.outstanding : party?.balance}
          openSessions={openSessions}
        />
      </Card>
      {!docId && partyId !== null && (
        <QueryView result={documents} skeleton={<ListSkeleton rowCount={2} />}>
          {data => (
            <AllocationFields
              form={form}
              direction={direction}
              documents={data}
            />
          )}
        </QueryView>
      )}
    </FormScreen>
  );
});
