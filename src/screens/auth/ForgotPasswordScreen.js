import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  EmailField,
  FormScreen,
  PasswordField,
  showToast,
} from '../../components';
import { useAppForm, useAppStore } from '../../hooks';
import { CodeField } from './CodeField';

export function ForgotPasswordScreen({ route }) {
  const { t } = useTranslation();
  const { auth } = useAppStore();
  const form = useAppForm({
    defaultValues: { email: route.params.email, code: '', newPassword: '' },
    async onSubmit(body) {
      await auth.resetPassword(body);
      showToast(t('settings.passwordChanged'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.resetPassword')}
      submitTitle={t('auth.saveAndSignIn')}
    >
      <AppText color="muted">{t('auth.resetHelp')}</AppText>
      <Card gap="lg">
        <EmailField form={form} nextName="code" />
        <CodeField
          form={form}
          name="code"
          label={t('auth.resetOrRecoveryCode')}
          nextName="newPassword"
        />
        <PasswordField
          form={form}
          name="newPassword"
          label={t('settings.newPassword')}
          isNew
        />
      </Card>
      <AppText variant="caption" color="muted" align="center">
        {t('settings.passwordChangeHelp')}
      </AppText>
    </FormScreen>
  );
}
