import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField } from '../../components';
import { useAppForm, useAppStore, useDevice } from '../../hooks';
import { parseServerUrl } from '../../utils/serverUrl';
import { BrandHeader } from './BrandHeader';
import { LanguageLink } from './LanguageLink';

/** The navigator leaves this screen as soon as the stored address changes. */
export const ServerAddressScreen = observer(function ServerAddressScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const device = useDevice();
  const { preferences } = useAppStore();
  const form = useAppForm({
    defaultValues: { address: preferences.serverUrl ?? '' },
    async onSubmit({ address }) {
      const url = parseServerUrl(address);
      if (url === preferences.serverUrl) {
        navigation.goBack();
        return;
      }
      // A host name does not show whether the server is local, and a blocked request only times out.
      const hasLocalAccess = await device.requestLocalNetworkAccess();
      if (!(await preferences.chooseServer(url))) {
        form.setError('address', {
          message: hasLocalAccess
            ? t('auth.serverNotFound')
            : t('auth.localNetworkDenied'),
        });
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
