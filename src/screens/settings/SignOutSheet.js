import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice } from '../../components';
import { useAppStore, useFormatter } from '../../hooks';

export const SignOutSheet = observer(function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { auth, cart, profile } = useAppStore();

  return (
    <ConfirmSheet
      title={t('auth.signOutTitle')}
      message={t('auth.signOutMessage', { email: profile.email })}
      confirmTitle={t('auth.signOut')}
      requiresConnection={false}
      onConfirm={auth.signOut}
      onClose={onClose}
    >
      {!cart.isEmpty && (
        <Notice
          message={t('auth.signOutCartWarning', {
            total: formatMoney(cart.total),
          })}
        />
      )}
    </ConfirmSheet>
  );
});
