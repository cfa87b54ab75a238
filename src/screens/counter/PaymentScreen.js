import { usePreventRemove } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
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
  useIsShortScreen,
} from '../../hooks';
import { getSign, subtractMoney } from '../../utils/money';
import { OpenTillSheet } from '../cash/OpenTillSheet';
import { PaymentPointSheet } from '../scales/PaymentPointSheet';
import { AccountCard } from './AccountCard';
import { CartLines } from './CartLines';
import { CashReceivedCard } from './CashReceivedCard';
import { ClearCartButton } from './ClearCartButton';
import { CreditOverrideSheet } from './CreditOverrideSheet';
import { CustomerSheet } from './CustomerSheet';
import { EmptiedCartView } from './EmptiedCartView';
import { MethodSelector } from './MethodSelector';
import { NewCustomerSheet } from './NewCustomerSheet';
import { TotalCard } from './TotalCard';
import { useIsEntering } from './useIsEntering';

// More lines would push the payment method out of sight, so they are listed after it.
const MAX_LEADING_LINE_COUNTS = { regular: 3, shortScreen: 1 };

export const PaymentScreen = observer(function PaymentScreen({ navigation }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { formatMoney } = useFormatter();
  const { cart, catalog, checkout, profile } = useAppStore();
  const [method, setMethod] = useState('cash');
  // Null means the exact amount.
  const [typedCash, setTypedCash] = useState(null);
  const [customerId, setCustomerId] = useState(null);
  const [refusalMessage, setRefusalMessage] = useState(null);
  const maxLeadingLineCount = useIsShortScreen()
    ? MAX_LEADING_LINE_COUNTS.shortScreen
    : MAX_LEADING_LINE_COUNTS.regular;
  const [isLongCart] = useState(cart.lines.length > maxLeadingLineCount);
  // Complete sale appears where Add and charge was, so a double tap would record a cash sale.
  const isEntering = useIsEntering();
  const customerSheet = useDisclosure();
  const newCustomerSheet = useDisclosure();
  const overrideSheet = useDisclosure();
  const openTillSheet = useDisclosure();
  const paymentPointSheet = useDisclosure();

  const cashReceived = method === 'cash' ? typedCash : null;
  const customer =
    method === 'account'
      ? catalog.data?.customers.find(({ id }) => id === customerId)
      : undefined;
  const exceedsCredit = Boolean(customer) && checkout.exceedsCredit(customer);
  const cashShortfall = subtractMoney(cart.total, cashReceived ?? cart.total);
  const isCashShort = getSign(cashShortfall) > 0;
  const isIncomplete =
    cart.isEmpty ||
    isCashShort ||
    (method === 'account' && !customer) ||
    (exceedsCredit && !profile.isOwner);

  const completion = useAction(async ({ overrideCreditLimit } = {}) => {
    setRefusalMessage(null);
    try {
      const sale = await checkout.completeSale({
        method,
        customer,
        overrideCreditLimit,
      });
      navigation.replace(ROUTES.TICKET, { sale, cashReceived });
    } catch (error) {
      handleRefusal(error);
    }
  });

  // Leaving now would let the cart change under a sale that is already stored.
  usePreventRemove(completion.isRunning, ({ data }) => {
    if (data.action.type === 'REPLACE') {
      navigation.dispatch(data.action);
    }
  });

  function handleRefusal(error) {
    if (error.code === 'cash_session_required') {
      openTillSheet.open();
    } else if (error.code === 'payment_point_required' && profile.isOwner) {
      paymentPointSheet.open();
    } else {
      const message = getErrorMessage(error);
      setRefusalMessage(
        error.hasUpdatedCart && !cart.isEmpty
          ? `${message} ${t('counter.cartUpdated')}`
          : message,
      );
    }
  }

  function selectMethod(chosenMethod) {
    setMethod(chosenMethod);
    setRefusalMessage(null);
    if (chosenMethod === 'account' && customerId === null) {
      customerSheet.open();
    }
  }

  function selectCustomer(chosenCustomerId) {
    setCustomerId(chosenCustomerId);
    setRefusalMessage(null);
  }

  if (cart.isEmpty && refusalMessage) {
    return <EmptiedCartView message={refusalMessage} />;
  }
  return (
    <ScreenContainer
      title={t('counter.payment')}
      isBusy={completion.isRunning}
      actions={<ClearCartButton onCleared={navigation.goBack} />}
      footer={
        <>
          {refusalMessage && <Notice message={refusalMessage} />}
          {exceedsCredit && !refusalMessage && (
            <Notice
              message={
                profile.isOwner
                  ? t('counter.overLimit', customer)
                  : t('counter.overLimitAskOwner', customer)
              }
            />
          )}
          <Button
            title={
              isCashShort
                ? `${t('counter.stillToPay')} ${formatMoney(cashShortfall)}`
                : t('counter.completeSale')
            }
            isBusy={completion.isRunning}
            isDisabled={isEntering || isIncomplete}
            onPress={
              exceedsCredit
                ? () => overrideSheet.openWith(customer)
                : completion.run
            }
          />
        </>
      }
    >
      <ScrollContent>
        <TotalCard total={cart.total} />
        {!isLongCart && <CartLines onEmptied={navigation.goBack} />}
        <MethodSelector value={method} onChange={selectMethod} />
        {method === 'cash' && (
          <CashReceivedCard
            total={cart.total}
            value={typedCash}
            onChange={setTypedCash}
          />
        )}
        {method === 'account' && (
          <AccountCard customer={customer} onPress={customerSheet.open} />
        )}
        {isLongCart && <CartLines onEmptied={navigation.goBack} />}
      </ScrollContent>

      {customerSheet.isOpen && (
        <CustomerSheet
          onSelect={selectCustomer}
          onCreate={newCustomerSheet.open}
          onClose={customerSheet.close}
        />
      )}
      {newCustomerSheet.isOpen && (
        <NewCustomerSheet
          onCreated={selectCustomer}
          onClose={newCustomerSheet.close}
        />
      )}
      {overrideSheet.isOpen && (
        <CreditOverrideSheet
          customer={overrideSheet.value}
          onConfirm={() => completion.run({ overrideCreditLimit: true })}
          onClose={overrideSheet.close}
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
      {paymentPointSheet.isOpen && (
        <PaymentPointSheet
          store={profile.currentStore}
          onChosen={() => completion.run()}
          onClose={paymentPointSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
