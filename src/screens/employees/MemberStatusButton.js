import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice, showToast } from '../../components';
import { useAction, useAppStore, useDisclosure } from '../../hooks';

/** Disables the member after a confirmation, or enables them again. */
export function MemberStatusButton({ member }) {
  const { t } = useTranslation();
  const { employees } = useAppStore();
  const confirmSheet = useDisclosure();
  const { name } = member;

  const enabling = useAction(async () => {
    await employees.updateMember(member.id, { status: 'active' });
    showToast(t('employees.enabled', { name }));
  });

  async function disableMember() {
    await employees.updateMember(member.id, { status: 'disabled' });
    showToast(t('employees.disabled', { name }));
  }

  return (
    <>
      {member.status === 'disabled' ? (
        <Button
          title={t('employees.enable')}
          variant="secondary"
          isBusy={enabling.isRunning}
          requiresConnection
          onPress={enabling.run}
        />
      ) : (
        <Button
          title={t('employees.disable')}
          variant="dangerSecondary"
          requiresConnection
          onPress={confirmSheet.open}
        />
      )}
      {confirmSheet.isOpen && (
        <ConfirmSheet
          title={t('employees.disableTitle', { name })}
          message={t('employees.disableMessage')}
          confirmTitle={t('employees.confirmDisable')}
          onConfirm={disableMember}
          onClose={confirmSheet.close}
        >
          {member.openEntry && (
            <Notice message={t('employees.disableWhileClockedIn')} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
