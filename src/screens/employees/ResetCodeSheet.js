import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportCurveIcon } from '../../assets/icons';
import { AppText, BottomSheet, Button, CodeBox } from '../../components';
import { useAction, useAppStore, useDevice, useFormatter } from '../../hooks';
import { getFirstName } from '../../utils/text';

export function ResetCodeSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const device = useDevice();
  const { employees } = useAppStore();
  const [issued, setIssued] = useState(null);
  const details = {
    name: getFirstName(member.name),
    email: member.email,
    code: issued?.resetCode,
    date: issued && formatDateTime(issued.expiresAt),
  };
  const issuing = useAction(async () =>
    setIssued(await employees.issueResetCode(member.id)),
  );
  const sharing = useAction(() =>
    device.shareText(t('employees.resetMessage', details)),
  );

  return (
    <BottomSheet
      title={t('employees.resetCode')}
      subtitle={member.email}
      footer={
        issued ? (
          <Button
            title={t('employees.shareCode')}
            icon={ExportCurveIcon}
            onPress={sharing.run}
          />
        ) : (
          <Button
            title={t('employees.createCode')}
            isBusy={issuing.isRunning}
            requiresConnection
            onPress={issuing.run}
          />
        )
      }
      onClose={onClose}
    >
      {issued && (
        <CodeBox
          code={details.code}
          caption={t('employees.codeValidity', details)}
        />
      )}
      <AppText color="muted">
        {issued
          ? t('employees.resetCodeHelp', details)
          : t('employees.resetIntro', details)}
      </AppText>
    </BottomSheet>
  );
}
