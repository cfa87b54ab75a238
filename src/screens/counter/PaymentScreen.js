import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrashIcon } from '../../assets/icons';
import {
  Button,
  ConfirmSheet,
  IconButton,
  ListCard,
  Notice,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAction,
  useAppStore,
  useDisclosure,
  useErrorMessage,
  useFormatter,
} from '../../hooks';
import { getSign, subtractMoney } from '../../utils/money';
import { OpenTillSheet } from '../cash/OpenTillSheet';
import { SaleLineRow } from '../sales/SaleLineRow';
import { CashReceivedCard } from './CashReceivedCard';
import { EditLineSheet } from './EditLineSheet';
import { MethodSelector } from './MethodSelector';
import { TotalCard } from './TotalCard';

export const PaymentScreen = observer(function PaymentScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const { cart, profile } = useAppStore();
  const [method, setMethod] = useState('cash');
  // Null means the exact amount.
  const [typedCash, setTypedCash] = useState(null);
  const [refusalMessage, setRefusalMessage] = useState(null);
  const lineSheet = useDisclosure();
  const clearSheet = useDisclosure();
  const openTillSheet = useDisclosure();

  const cashReceived = method === 'cash' ? typedCash : null;
  const isCashShort =
    cashReceived !== null &&
    getSign(subtractMoney(cashReceived, cart.total)) < 0;

  const completion = useAction(async () => {
    setRefusalMessage(null);
    try {
      const sale = await cart.completeSale({ method });
      navigation.replace(ROUTES.TICKET, { sale, cashReceived });
    } catch (error) {
      if (error.code === 'cash_session_required') {
        openTillSheet.open();
      } else if (error.hasUpdatedCart) {
        setRefusalMessage(
          `${getErrorMessage(error)} ${t('counter.cartUpdated')}`,
        );
      } else {
        setRefusalMessage(getErrorMessage(error));
      }
    }
  });

  function removeLine() {
    lineSheet.close();
    cart.removeLine(lineSheet.value.id);
    if (cart.isEmpty) {
      navigation.goBack();
    }
  }

  function clearCart() {
    cart.clear();
    navigation.goBack();
  }

  return (
    <ScreenContainer
      title={t('counter.payment')}
      isBusy={completion.isRunning}
      actions={
        <IconButton
          icon={TrashIcon}
          label={t('counter.clearCart')}
          isDisabled={cart.isEmpty}
          onPress={clearSheet.open}
        />
      }
      footer={
        <>
          {refusalMessage && <Notice message={refusalMessage} />}
          <Button
            title={t('counter.completeSale')}
            isBusy={completion.isRunning}
            isDisabled={cart.isEmpty || isCashShort}
            requiresConnection
            onPress={completion.run}
          />
        </>
      }
    >
      <ScrollContent>
        <TotalCard total={cart.total} />
        <ListCard>
          {cart.lines.map(line => (
            <SaleLineRow
              key={line.id}
              line={line}
              onPress={() => lineSheet.openWith(line)}
            />
          ))}
        </ListCard>
        <MethodSelector value={method} onChange={setMethod} />
        {method === 'cash' && (
          <CashReceivedCard
            total={cart.total}
            value={typedCash}
            onChange={setTypedCash}
          />
        )}
      </ScrollContent>

      {lineSheet.isOpen && (
        <EditLineSheet
          line={lineSheet.value}
          onRemove={removeLine}
          onClose={lineSheet.close}
        />
      )}
      {clearSheet.isOpen && (
        <ConfirmSheet
          title={t('counter.clearCartTitle')}
          message={t('counter.clearCartMessage', {
            count: cart.lines.length,
            total: formatMoney(cart.total),
          })}
          confirmTitle={t('counter.clearCart')}
          requiresConnection={false}
          onConfirm={clearCart}
          onClose={clearSheet.close}
        />
      )}
      {openTillSheet.isOpen && (
        <OpenTillSheet
          store={profile.currentStore}
          submitTitle={t('counter.openTillAndComplete')}
          onOpened={completion.run}
          onClose={openTillSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
