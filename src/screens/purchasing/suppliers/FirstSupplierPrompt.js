import { useTranslation } from 'react-i18next';

import { Bag2Icon } from '../../../assets/icons';
import { Button, EmptyState } from '../../../components';

export function FirstSupplierPrompt({ onCreate }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={Bag2Icon}
      title={t('purchasing.noSuppliers')}
      message={t('purchasing.noSuppliersHelp')}
    >
      <Button
        title={t('purchasing.addSupplier')}
        requiresConnection
        onPress={onCreate}
      />
    </EmptyState>
  );
}
