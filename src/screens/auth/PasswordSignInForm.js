import { useTranslation } from 'react-i18next';

import {
  Column,
  EmailField,
  FormFooter,
  PasswordField,
} from '../../components';
import { useAppForm, useAppStore } from '../../hooks';

export function PasswordSignInForm() {
  const { t } = useTranslation();
  const { auth } = useAppStore();
  const form = useAppForm({
    defaultValues: { email: '', password: '' },
    onSubmit: credentials => auth.signIn(credentials),
  });

  return (
    <Column gap="lg">
      <EmailField form={form} nextName="password" />
      <PasswordField form={form} name="password" label={t('common.password')} />
      <FormFooter form={form} title={t('auth.signIn')} />
    </Column>
  );
}
