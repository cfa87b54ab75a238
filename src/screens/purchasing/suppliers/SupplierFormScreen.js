import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  ArchiveButton,
  Card,
  FormScreen,
  PendingFormScreen,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAppStore, useQuery } from '../../../hooks';
import { SupplierFields } from './SupplierFields';
import { useSupplierForm } from './useSupplierForm';

export const SupplierFormScreen = observer(function SupplierFormScreen({
  route,
}) {
  const supplierId = route.params?.supplierId;
  const { t } = useTranslation();
  const { purchasing } = useAppStore();
  const result = useQuery(purchasing.supplier, supplierId, {
    isEnabled: Boolean(supplierId),
  });

  return supplierId && !result.data ? (
    <PendingFormScreen title={t('purchasing.editSupplier')} result={result} />
  ) : (
    <SupplierForm supplier={result.data} />
  );
});

function SupplierForm({ supplier }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchasing } = useAppStore();
  const form = useSupplierForm({
    supplier,
    onSaved: ({ id }) =>
      supplier
        ? navigation.goBack()
        : navigation.replace(ROUTES.SUPPLIER_DETAIL, { supplierId: id }),
  });

  return (
    <FormScreen
      form={form}
      title={
        supplier ? t('purchasing.editSupplier') : t('purchasing.newSupplier')
      }
      submitTitle={t('purchasing.saveSupplier')}
    >
      <Card gap="lg">
        <SupplierFields form={form} />
      </Card>
      {supplier && (
        <ArchiveButton
          record={supplier}
          message={t('purchasing.archiveSupplierMessage')}
          onChange={active =>
            purchasing.updateSupplier(supplier.id, { active })
          }
          onDone={navigation.goBack}
        />
      )}
    </FormScreen>
  );
}
