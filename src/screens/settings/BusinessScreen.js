import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormScreen,
  FormSkeleton,
  RefreshErrorNotice,
  SectionHeader,
  showToast,
  TextField,
} from '../../components';
import { useAppForm, useAppStore, useQuery } from '../../hooks';
import { parseOptionalText } from '../../utils/decimalInput';
import { RegionFields } from './RegionFields';

export const BusinessScreen = observer(function BusinessScreen({ navigation }) {
  const { t } = useTranslation();
  const { preferences, profile, settings } = useAppStore();
  const regionOptions = useQuery(settings.regionOptions, preferences.language);
  const { name, taxId, address, currency, timeZone } = profile.business;
  const form = useAppForm({
    values: {
      name,
      taxId: taxId ?? '',
      address: address ?? '',
      currency,
      timeZone,
    },
    async onSubmit(values) {
      await settings.updateBusiness({
        ...values,
        taxId: parseOptionalText(values.taxId),
        address: parseOptionalText(values.address),
      });
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('settings.businessDetails')}>
      <SectionHeader title={t('settings.shownOnTickets')} />
      <Card gap="lg">
        <TextField
          form={form}
          name="name"
          label={t('settings.businessName')}
          autoCapitalize="words"
          nextName="taxId"
        />
        <TextField
          form={form}
          name="taxId"
          label={t('common.taxId')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
          nextName="address"
        />
        <TextField
          form={form}
          name="address"
          label={t('settings.address')}
          autoComplete="street-address"
          isOptional
        />
      </Card>
      <SectionHeader title={t('settings.region')} />
      <Card gap="lg">
        {regionOptions.data || regionOptions.error ? (
          <RegionFields form={form} regionOptions={regionOptions.data} />
        ) : (
          <FormSkeleton fieldCount={2} />
        )}
        <RefreshErrorNotice result={regionOptions} />
      </Card>
    </FormScreen>
  );
});
