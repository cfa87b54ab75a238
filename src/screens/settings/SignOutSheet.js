import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice } from '../../components';
import { useAppStore, useFormatter } from '../../hooks';
import { sumMoney } from '../../utils/money';

export const SignOutSheet = observer(function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { auth, cart, profile, queue } = useAppStore();
  const waitingCount = queue.waitingEntries.length;
  const cartTotals = [...cart.parkedCarts, ...(cart.isEmpty ? [] : [cart])].map(
    ({ total }) => total,
  );

  return (
    <ConfirmSheet
      title={t('auth.signOutTitle')}
      message={t('auth.signOutMessage', { email: profile.email })}
      confirmTitle={t('auth.signOut')}
      requiresConnection={false}
      onConfirm={auth.signOut}
      onClose={onClose}
    >
      {waitingCount > 0 && (
        <Notice
          message={t('offline.signOutWarning', { count: waitingCount })}
        />
      )}
      {cartTotals.length > 0 && (
        <Notice
          message={t('auth.signOutCartWarning', {
            total: formatMoney(sumMoney(cartTotals)),
          })}
        />
      )}
    </ConfirmSheet>
  );
});
