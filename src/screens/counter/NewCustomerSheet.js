import { useTranslation } from 'react-i18next';

import { FormSheet, MoneyField, showToast } from '../../components';
import { useAppForm, useAppStore, useRecordCreation } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';
import { PartyNameField } from '../parties/PartyNameField';

/** Creates a customer with only what an account sale needs. `onCreated` gets their id. */
export function NewCustomerSheet({ onCreated, onClose }) {
  const { t } = useTranslation();
  const { customers } = useAppStore();
  const saveNewCustomer = useRecordCreation({
    createRecord: customers.createCustomer,
    updateRecord: customers.updateCustomer,
  });
  const form = useAppForm({
    defaultValues: { name: '', creditLimit: '' },
    async onSubmit({ name, creditLimit }, { clientId }) {
      const customer = await saveNewCustomer({
        clientId,
        name,
        creditLimit: parseDecimal(creditLimit),
      });
      showToast(t('common.recordSaved', { name: customer.name }));
      onClose();
      onCreated(customer.id);
    },
  });

  return (
    <FormSheet form={form} title={t('counter.newCustomer')} onClose={onClose}>
      <PartyNameField
        form={form}
        activeQuery={customers.activeCustomers}
        autoFocus
        nextName="creditLimit"
      />
      <MoneyField
        form={form}
        name="creditLimit"
        label={t('customers.creditLimit')}
        hint={t('customers.creditLimitHint')}
      />
    </FormSheet>
  );
}
