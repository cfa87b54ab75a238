import { useTranslation } from 'react-i18next';

import {
  Column,
  EmailField,
  FormFooter,
  LinkButton,
  PasswordField,
} from '../../components';
import { useAppForm, useAppStore } from '../../hooks';

export function PasswordSignInForm({ onForgotPassword }) {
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
      <Column gap="sm">
        <FormFooter form={form} title={t('auth.signIn')} />
        <LinkButton
          title={t('auth.forgotPassword')}
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
      </Column>
    </Column>
  );
}
