import { useTranslation } from 'react-i18next';

import { FormSheet, showToast, TextField } from '../../components';
import { useAppForm, useAppStore } from '../../hooks';

export function ProfileSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { settings } = useAppStore();
  const form = useAppForm({
    defaultValues: { name: member.name },
    async onSubmit(body) {
      await settings.updateProfile(body);
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t('auth.yourAccount')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('settings.yourName')}
        hint={t('settings.yourNameHint')}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
