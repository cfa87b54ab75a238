import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  PauseCircleIcon,
  ShoppingCartIcon,
  TrashIcon,
} from '../../assets/icons';
import {
  BottomSheet,
  Button,
  Column,
  ConfirmSheet,
  DividedList,
  EmptyState,
  IconButton,
  ListRow,
  Notice,
  Row,
  showToast,
} from '../../components';
import { MAX_PARKED_CART_COUNT } from '../../constants/limits';
import { useAppStore, useDisclosure, useFormatter } from '../../hooks';
import { summarizeLines } from '../sales/SaleRow';

export const ParkedCartsSheet = observer(function ParkedCartsSheet({
  onClose,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { cart } = useAppStore();

  function parkCart() {
    cart.park();
    showToast(t('counter.cartParked'));
    onClose();
  }

  function resumeCart(parkedCart) {
    cart.resumeParkedCart(parkedCart);
    onClose();
  }

  const parkControl =
    cart.parkedCarts.length < MAX_PARKED_CART_COUNT ? (
      <Button
        title={t('counter.parkCart', { total: formatMoney(cart.total) })}
        onPress={parkCart}
      />
    ) : (
      <Notice
        message={t('counter.parkedCartLimit', { limit: MAX_PARKED_CART_COUNT })}
      />
    );

  return (
    <BottomSheet
      title={t('counter.parkedCarts')}
      subtitle={cart.parkedCarts.length > 0 && t('counter.resumeHelp')}
      footer={!cart.isEmpty && parkControl}
      onClose={onClose}
    >
      {cart.parkedCarts.length === 0 ? (
        <EmptyState
          icon={PauseCircleIcon}
          title={t('counter.noParkedCarts')}
          message={t('counter.noParkedCartsHelp')}
        />
      ) : (
        <Column>
          <DividedList>
            {cart.parkedCarts.map(parkedCart => (
              <ParkedCartRow
                key={parkedCart.id}
                parkedCart={parkedCart}
                onResume={() => resumeCart(parkedCart)}
                onRemove={() => cart.removeParkedCart(parkedCart.id)}
              />
            ))}
          </DividedList>
        </Column>
      )}
    </BottomSheet>
  );
});

function ParkedCartRow({
  parkedCart: { storedLines, total, parkedAt },
  onResume,
  onRemove,
}) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatter();
  const confirmation = useDisclosure();
  const title = summarizeLines(storedLines);

  return (
    <Row gap="xs">
      <Column flex={1}>
        <ListRow
          icon={ShoppingCartIcon}
          title={title}
          subtitle={formatRecentTime(parkedAt)}
          value={formatMoney(total)}
          onPress={onResume}
        />
      </Column>
      <IconButton
        icon={TrashIcon}
        label={`${t('counter.clearCart')}: ${title}`}
        color="muted"
        size={20}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('counter.clearCartTitle')}
          message={`${title}. ${t('counter.clearCartMessage', { count: storedLines.length, total: formatMoney(total) })}`}
          confirmTitle={t('counter.clearCart')}
          requiresConnection={false}
          onConfirm={onRemove}
          onClose={confirmation.close}
        />
      )}
    </Row>
  );
}
