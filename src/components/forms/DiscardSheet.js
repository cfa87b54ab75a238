import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmTitle={t('common.discard')}
      cancelTitle={t('common.keepEditing')}
      requiresConnection={false}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
