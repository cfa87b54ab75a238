import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../feedback/toast';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Button } from './Button';

/** Archives a `record` with `name` and `active` after asking, or restores an archived one. */
export function ArchiveButton({
  record: { name, active },
  message,
  onChange,
  onDone,
}) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();

  async function setActive(isActive) {
    await onChange(isActive);
    showToast(
      isActive
        ? t('common.recordRestored', { name })
        : t('common.recordArchived', { name }),
    );
    onDone();
  }
  const restoration = useAction(() => setActive(true));

  if (!active) {
    return (
      <Button
        title={t('common.restore')}
        variant="secondary"
        isBusy={restoration.isRunning}
        requiresConnection
        onPress={restoration.run}
      />
    );
  }
  return (
    <>
      <Button
        title={t('common.archive')}
        variant="dangerSecondary"
        requiresConnection
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t('common.archiveTitle', { name })}
          message={message}
          confirmTitle={t('common.archive')}
          onConfirm={() => setActive(false)}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
