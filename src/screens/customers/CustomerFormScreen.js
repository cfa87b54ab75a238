import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  ArchiveButton,
  Card,
  FormScreen,
  PendingFormScreen,
  showToast,
  TextField,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAppForm,
  useAppStore,
  useFormatter,
  useQuery,
  useRecordCreation,
} from '../../hooks';
import { pickChanges } from '../../utils/changes';
import { parseDecimal, parseOptionalText } from '../../utils/decimalInput';
import { AmountField } from '../parties/AmountField';
import { PartyNameField } from '../parties/PartyNameField';

export const CustomerFormScreen = observer(function CustomerFormScreen({
  route,
}) {
  const customerId = route.params?.customerId;
  const { t } = useTranslation();
  const { customers } = useAppStore();
  const result = useQuery(customers.detail, customerId, {
    isEnabled: Boolean(customerId),
  });

  return customerId && !result.data ? (
    <PendingFormScreen title={t('customers.editCustomer')} result={result} />
  ) : (
    <CustomerForm customer={result.data} />
  );
});

function buildCustomerBody(values) {
  return {
    name: values.name,
    taxId: parseOptionalText(values.taxId),
    phone: parseOptionalText(values.phone),
    creditLimit: parseDecimal(values.creditLimit),
  };
}

function CustomerForm({ customer }) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();
  const navigation = useNavigation();
  const { customers } = useAppStore();
  const savedValues = {
    name: customer?.name ?? '',
    taxId: customer?.taxId ?? '',
    phone: customer?.phone ?? '',
    creditLimit: formatDecimalInput(customer?.creditLimit ?? ''),
  };
  const saveNewCustomer = useRecordCreation({
    createRecord: customers.createCustomer,
    updateRecord: customers.updateCustomer,
  });

  const form = useAppForm({
    values: savedValues,
    async onSubmit(values, { clientId }) {
      const body = buildCustomerBody(values);
      if (customer) {
        await customers.updateCustomer(
          customer.id,
          pickChanges(body, buildCustomerBody(savedValues)),
        );
        navigation.goBack();
      } else {
        const { id } = await saveNewCustomer({ ...body, clientId });
        navigation.replace(ROUTES.CUSTOMER_DETAIL, { customerId: id });
      }
      showToast(t('common.recordSaved', { name: body.name.trim() }));
    },
  });

  return (
    <FormScreen
      form={form}
      title={
        customer ? t('customers.editCustomer') : t('customers.newCustomer')
      }
      submitTitle={t('customers.saveCustomer')}
    >
      <Card gap="lg">
        <PartyNameField form={form} activeQuery={customers.activeCustomers} />
        <TextField
          form={form}
          name="taxId"
          label={t('common.taxId')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
          nextName="phone"
        />
        <TextField
          form={form}
          name="phone"
          label={t('parties.phone')}
          inputMode="tel"
          isOptional
          nextName="creditLimit"
        />
        <AmountField
          form={form}
          name="creditLimit"
          label={t('customers.creditLimit')}
          hint={t('customers.creditLimitHint')}
        />
      </Card>
      {customer && (
        <ArchiveButton
          record={customer}
          message={t('customers.archiveMessage')}
          onChange={active => customers.updateCustomer(customer.id, { active })}
          onDone={navigation.goBack}
        />
      )}
    </FormScreen>
  );
}
