import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useAppForm, useAppStore, useRecordCreation } from '../../../hooks';
import { pickChanges } from '../../../utils/changes';
import { parseOptionalText } from '../../../utils/decimalInput';

const DEFAULT_TERMS_DAYS = 30;

function buildSupplierBody(values) {
  return {
    name: values.name,
    taxId: parseOptionalText(values.taxId),
    contactName: parseOptionalText(values.contactName),
    phone: parseOptionalText(values.phone),
    termsDays: values.termsDays.trim(),
    pricesExcludeTax: values.pricesExcludeTax,
  };
}

/** The form of `SupplierFields`. Without `supplier` it creates one. */
export function useSupplierForm({ supplier, onSaved }) {
  const { t } = useTranslation();
  const { purchasing } = useAppStore();
  const savedValues = {
    name: supplier?.name ?? '',
    taxId: supplier?.taxId ?? '',
    contactName: supplier?.contactName ?? '',
    phone: supplier?.phone ?? '',
    termsDays: String(supplier?.termsDays ?? DEFAULT_TERMS_DAYS),
    pricesExcludeTax: supplier?.pricesExcludeTax ?? false,
  };
  const saveNewSupplier = useRecordCreation({
    createRecord: purchasing.createSupplier,
    updateRecord: purchasing.updateSupplier,
  });

  return useAppForm({
    values: savedValues,
    async onSubmit(values, { clientId }) {
      const body = buildSupplierBody(values);
      const savedSupplier = supplier
        ? await purchasing.updateSupplier(
            supplier.id,
            pickChanges(body, buildSupplierBody(savedValues)),
          )
        : await saveNewSupplier({ ...body, clientId });
      showToast(t('common.recordSaved', { name: savedSupplier.name }));
      onSaved(savedSupplier);
    },
  });
}
