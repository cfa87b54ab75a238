import { useTranslation } from 'react-i18next';

import {
  Column,
  EmailField,
  FormFooter,
  PasswordField,
} from '../../components';
import { useAppForm, useAppStore } from '../../hooks';
import { CodeField } from './CodeField';

export function InviteSignInForm() {
  const { t } = useTranslation();
  const { auth } = useAppStore();
  const form = useAppForm({
    defaultValues: { inviteCode: '', email: '', password: '' },
    onSubmit: body => auth.redeemInvite(body),
  });

  return (
    <Column gap="lg">
      <CodeField
        form={form}
        name="inviteCode"
        label={t('auth.inviteCode')}
        nextName="email"
      />
      <EmailField form={form} nextName="password" />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.choosePassword')}
        isNew
      />
      <FormFooter form={form} title={t('auth.joinTeam')} />
    </Column>
  );
}
