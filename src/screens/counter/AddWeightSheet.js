import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Button, QuantitySheet, Row } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter, usePriceText } from '../../hooks';
import { calculateLineTotal, sumMoney } from '../../utils/money';

export const AddWeightSheet = observer(function AddWeightSheet({
  item,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatPriceAndPlu } = usePriceText();
  const navigation = useNavigation();
  const { cart } = useAppStore();
  const cartTotal = cart.total;

  function addLine(quantity) {
    cart.addLine(item, quantity);
    onClose();
  }

  function addLineAndCharge(quantity) {
    addLine(quantity);
    navigation.navigate(ROUTES.PAYMENT);
  }

  function renderFooter({ quantity, isEmpty }) {
    const total = formatMoney(
      sumMoney([cartTotal, calculateLineTotal(quantity, item.price)]),
    );
    return (
      <Row align="stretch">
        <Button
          title={t('common.add')}
          variant="secondary"
          flex={1}
          isDisabled={isEmpty}
          onPress={() => addLine(quantity)}
        />
        <Button
          title={t('counter.addAndCharge', { total })}
          flex={2.8}
          isDisabled={isEmpty}
          onPress={() => addLineAndCharge(quantity)}
        />
      </Row>
    );
  }

  return (
    <QuantitySheet
      title={item.name}
      subtitle={formatPriceAndPlu(item)}
      unit={item.unit}
      price={item.price}
      renderFooter={renderFooter}
      onClose={onClose}
    />
  );
});
