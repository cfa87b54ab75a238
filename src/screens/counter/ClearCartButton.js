import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { TrashIcon } from '../../assets/icons';
import { ConfirmSheet, IconButton } from '../../components';
import { useAppStore, useDisclosure, useFormatter } from '../../hooks';

export const ClearCartButton = observer(function ClearCartButton({
  onCleared,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { cart } = useAppStore();
  const confirmation = useDisclosure();

  function clearCart() {
    cart.clear();
    onCleared();
  }

  return (
    <>
      <IconButton
        icon={TrashIcon}
        label={t('counter.clearCart')}
        isDisabled={cart.isEmpty}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('counter.clearCartTitle')}
          message={t('counter.clearCartMessage', {
            count: cart.lines.length,
            total: formatMoney(cart.total),
          })}
          confirmTitle={t('counter.clearCart')}
          requiresConnection={false}
          onConfirm={clearCart}
          onClose={confirmation.close}
        />
      )}
    </>
  );
});
