import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportCurveIcon, ShieldTickIcon } from '../../assets/icons';
import {
  AppText,
  Button,
  Card,
  CodeBox,
  FormScreen,
  Notice,
  PasswordField,
  PendingFormScreen,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import {
  useAction,
  useAppForm,
  useAppStore,
  useDevice,
  useQuery,
} from '../../hooks';

export const RecoveryCodeScreen = observer(function RecoveryCodeScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { auth, employees } = useAppStore();
  const result = useQuery(employees.ownProfile);
  const [code, setCode] = useState(null);
  const form = useAppForm({
    defaultValues: { currentPassword: '' },
    async onSubmit(body) {
      setCode((await auth.createRecoveryCode(body)).recoveryCode);
    },
  });

  if (!result.data) {
    return (
      <PendingFormScreen title={t('settings.recoveryCode')} result={result} />
    );
  }
  if (code) {
    return (
      <CreatedCodeView
        code={code}
        email={result.data.email}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('settings.recoveryCode')}
      submitTitle={t('auth.createRecoveryCode')}
    >
      {result.data.hasRecoveryCode ? (
        <Notice
          tone="success"
          icon={ShieldTickIcon}
          message={t('auth.hasRecoveryCode')}
        />
      ) : (
        <Notice message={t('auth.noRecoveryCode')} />
      )}
      <Card gap="lg">
        <AppText color="muted">{t('auth.recoveryHelp')}</AppText>
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('settings.currentPassword')}
        />
      </Card>
    </FormScreen>
  );
});

function CreatedCodeView({ code, email, onDone }) {
  const { t } = useTranslation();
  const device = useDevice();
  const sharing = useAction(() =>
    device.shareText(t('auth.recoveryMessage', { code, email })),
  );

  return (
    <ScreenContainer
      title={t('settings.recoveryCode')}
      footer={<Button title={t('auth.codeSaved')} onPress={onDone} />}
    >
      <ScrollContent>
        <Card gap="lg">
          <CodeBox code={code} caption={t('auth.recoveryValidity')} />
          <AppText color="muted">{t('auth.saveCodeHelp')}</AppText>
          <Button
            title={t('auth.saveCopy')}
            icon={ExportCurveIcon}
            variant="secondary"
            onPress={sharing.run}
          />
        </Card>
      </ScrollContent>
    </ScreenContainer>
  );
}
