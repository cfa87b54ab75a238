import { useTranslation } from 'react-i18next';

import { ExportCurveIcon } from '../../assets/icons';
import {
  AppText,
  Button,
  Card,
  CodeBox,
  ConfirmSheet,
  Notice,
  SectionHeader,
  showToast,
} from '../../components';
import {
  useAction,
  useAppStore,
  useDevice,
  useDisclosure,
  useFormatter,
} from '../../hooks';
import { getFirstName } from '../../utils/text';

export function InviteCard({ member }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const device = useDevice();
  const { employees, preferences, profile } = useAppStore();
  const confirmSheet = useDisclosure();
  const name = getFirstName(member.name);
  const code = member.inviteCode;
  const date = code && formatDateTime(member.inviteExpiresAt);

  async function reissueCode() {
    await employees.reissueInviteCode(member.id);
    showToast(t('employees.codeCreated'));
  }

  const reissuing = useAction(reissueCode);
  const sharing = useAction(() =>
    device.shareText(
      t('employees.inviteMessage', {
        name,
        code,
        date,
        business: profile.business.name,
        address: preferences.serverUrl,
      }),
    ),
  );

  return (
    <Card gap="md">
      <SectionHeader title={t('auth.inviteCode')} />
      {code ? (
        <>
          <CodeBox
            code={code}
            caption={t('employees.codeValidity', { date })}
          />
          <AppText color="muted">{t('employees.inviteHelp', { name })}</AppText>
          <Button
            title={t('employees.shareCode')}
            icon={ExportCurveIcon}
            onPress={sharing.run}
          />
          <Button
            title={t('employees.newCode')}
            variant="secondary"
            requiresConnection
            onPress={confirmSheet.open}
          />
        </>
      ) : (
        <>
          <Notice message={t('employees.codeExpiredHelp', { name })} />
          <Button
            title={t('employees.newCode')}
            isBusy={reissuing.isRunning}
            requiresConnection
            onPress={reissuing.run}
          />
        </>
      )}
      {confirmSheet.isOpen && (
        <ConfirmSheet
          title={t('employees.newCodeTitle', { name })}
          message={t('employees.newCodeMessage')}
          confirmTitle={t('employees.createCode')}
          variant="primary"
          onConfirm={reissueCode}
          onClose={confirmSheet.close}
        />
      )}
    </Card>
  );
}
