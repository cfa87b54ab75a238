import { useTranslation } from 'react-i18next';

import { FormSheet, SelectField } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { SupplierFields } from './SupplierFields';
import { useSupplierForm } from './useSupplierForm';

/** A document's `supplierId`. A new supplier is created in a sheet, so the document stays open. */
export function SupplierSelectField({ form, options }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectSupplier({ id }) {
    form.setValue('supplierId', id, {
      shouldDirty: true,
      shouldValidate: true,
    });
    sheet.close();
  }

  return (
    <>
      <SelectField
        form={form}
        name="supplierId"
        label={t('purchasing.supplier')}
        options={options}
        createTitle={t('purchasing.newSupplier')}
        onCreate={sheet.open}
      />
      {sheet.isOpen && (
        <NewSupplierSheet onSaved={selectSupplier} onClose={sheet.close} />
      )}
    </>
  );
}

function NewSupplierSheet({ onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useSupplierForm({ onSaved });

  return (
    <FormSheet
      form={form}
      title={t('purchasing.newSupplier')}
      submitTitle={t('purchasing.saveSupplier')}
      onClose={onClose}
    >
      <SupplierFields form={form} />
    </FormSheet>
  );
}
