import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  FormScreen,
  PasswordField,
  showToast,
} from '../../components';
import { useAppForm, useAppStore } from '../../hooks';

export function PasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { auth } = useAppStore();
  const form = useAppForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await auth.changePassword(body);
      showToast(t('settings.passwordChanged'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('settings.changePassword')}>
      <Card gap="lg">
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('settings.currentPassword')}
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
