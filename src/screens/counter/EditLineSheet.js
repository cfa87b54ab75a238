import { useTranslation } from 'react-i18next';

import { Button, QuantitySheet, Row } from '../../components';
import { useAppStore, usePriceText } from '../../hooks';

export function EditLineSheet({ line, onRemove, onClose }) {
  const { t } = useTranslation();
  const { formatPriceAndPlu } = usePriceText();
  const { cart } = useAppStore();

  function updateLine(quantity) {
    cart.setLineQuantity(line.id, quantity);
    onClose();
  }

  return (
    <QuantitySheet
      title={line.name}
      subtitle={formatPriceAndPlu(line)}
      unit={line.unit}
      price={line.price}
      initialQuantity={line.quantity}
      renderFooter={({ quantity, isEmpty }) => (
        <Row align="stretch">
          <Button
            title={t('common.remove')}
            variant="dangerSecondary"
            flex={1}
            onPress={onRemove}
          />
          <Button
            title={t('counter.updateLine')}
            flex={2}
            isDisabled={isEmpty}
            onPress={() => updateLine(quantity)}
          />
        </Row>
      )}
      onClose={onClose}
    />
  );
}
