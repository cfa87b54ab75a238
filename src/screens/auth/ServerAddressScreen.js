import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField } from '../../components';
import { useAppForm, useAppStore } from '../../hooks';
import { parseServerUrl } from '../../utils/serverUrl';
import { BrandHeader } from './BrandHeader';
import { LanguageLink } from './LanguageLink';

/** The navigator leaves this screen as soon as the stored address changes. */
export const ServerAddressScreen = observer(function ServerAddressScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { preferences } = useAppStore();
  const form = useAppForm({
    defaultValues: { address: preferences.serverUrl ?? '' },
    async onSubmit({ address }) {
      const url = parseServerUrl(address);
      if (url === preferences.serverUrl) {
        navigation.goBack();
      } else if (!(await preferences.chooseServer(url))) {
        form.setError('address', { message: t('auth.serverNotFound') });
      }
    },
  });

  return (
    <FormScreen
      form={form}
      submitTitle={t('auth.connect')}
      actions={<LanguageLink />}
    >
      <BrandHeader message={t('auth.serverIntro')} />
      <TextField
        form={form}
        name="address"
        label={t('auth.serverAddress')}
        hint={t('auth.serverHint')}
        placeholder="https://kilotill.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        validate={address =>
          parseServerUrl(address) !== null || t('auth.serverNotHttps')
        }
      />
    </FormScreen>
  );
});
