import { useTranslation } from 'react-i18next';

import { FormSheet, MoneyField, showToast, TextField } from '../../components';
import { useAppForm, useAppStore } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';

/** Creates a customer with only what an account sale needs. `onCreated` gets their id. */
export function NewCustomerSheet({ onCreated, onClose }) {
  const { t } = useTranslation();
  const { customers } = useAppStore();
  const form = useAppForm({
    defaultValues: { name: '', creditLimit: '' },
    async onSubmit({ name, creditLimit }) {
      const customer = await customers.createCustomer({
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
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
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
