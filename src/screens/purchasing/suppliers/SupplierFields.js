import { useTranslation } from 'react-i18next';

import { SwitchField, TextField } from '../../../components';
import { useAppStore } from '../../../hooks';
import { PartyNameField } from '../../parties/PartyNameField';

export function SupplierFields({ form }) {
  const { t } = useTranslation();
  const { purchasing } = useAppStore();

  return (
    <>
      <PartyNameField form={form} activeQuery={purchasing.activeSuppliers} />
      <TextField
        form={form}
        name="taxId"
        label={t('common.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
        nextName="contactName"
      />
      <TextField
        form={form}
        name="contactName"
        label={t('purchasing.contactName')}
        autoCapitalize="words"
        isOptional
        nextName="phone"
      />
      <TextField
        form={form}
        name="phone"
        label={t('parties.phone')}
        inputMode="tel"
        isOptional
        nextName="termsDays"
      />
      <TextField
        form={form}
        name="termsDays"
        label={t('purchasing.paymentTerms')}
        hint={t('purchasing.paymentTermsHint')}
        suffix={t('purchasing.days')}
        inputMode="numeric"
        maxLength={3}
      />
      <SwitchField
        form={form}
        name="pricesExcludeTax"
        label={t('purchasing.pricesExcludeTax')}
        hint={t('purchasing.pricesExcludeTaxHint')}
      />
    </>
  );
}
