import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components';
import { ROUTES } from '../../constants/routes';

/** Offers an owner a new item with `barcode`. `onNavigate` runs before the item form opens. */
export function UnknownCodeSheet({ barcode, message, onNavigate, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openItemForm() {
    onNavigate?.();
    navigation.navigate(ROUTES.ITEM_FORM, {
      initialValues: { barcode, unit: 'unit' },
    });
  }

  return (
    <ConfirmSheet
      title={t('scanning.unknownCode')}
      message={message ?? t('counter.unknownBarcode', { code: barcode })}
      confirmTitle={t('scanning.createItem')}
      variant="primary"
      onConfirm={openItemForm}
      onClose={onClose}
    />
  );
}
