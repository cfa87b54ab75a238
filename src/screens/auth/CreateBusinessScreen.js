import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DecimalField,
  EmailField,
  FormScreen,
  PasswordField,
  PendingFormScreen,
  SectionHeader,
  TextField,
} from '../../components';
import { useAppForm, useAppStore, useQuery } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';
import { getDeviceTimeZone } from '../../utils/locale';
import { RegionFields } from '../settings/RegionFields';
import { StoreNameFields } from './StoreNameFields';

export const CreateBusinessScreen = observer(function CreateBusinessScreen() {
  const { t } = useTranslation();
  const { preferences, settings } = useAppStore();
  const regionOptions = useQuery(settings.regionOptions, preferences.language);

  return regionOptions.data ? (
    <CreateBusinessForm regionOptions={regionOptions.data} />
  ) : (
    <PendingFormScreen
      title={t('auth.createYourBusiness')}
      result={regionOptions}
    />
  );
});

function CreateBusinessForm({ regionOptions }) {
  const { t } = useTranslation();
  const { auth } = useAppStore();
  const timeZone = getDeviceTimeZone();
  const form = useAppForm({
    defaultValues: {
      businessName: '',
      currency:
        regionOptions.timeZones.find(option => option.id === timeZone)
          ?.currency ?? null,
      timeZone,
      defaultTaxRate: '',
      storeNames: [''],
      ownerName: '',
      email: '',
      password: '',
    },
    onSubmit: values =>
      auth.registerBusiness({
        ...values,
        defaultTaxRate: parseDecimal(values.defaultTaxRate),
      }),
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.createYourBusiness')}
      submitTitle={t('auth.createBusiness')}
    >
      <Card gap="lg">
        <TextField
          form={form}
          name="businessName"
          label={t('settings.businessName')}
          autoCapitalize="words"
          nextName="defaultTaxRate"
        />
        <DecimalField
          form={form}
          name="defaultTaxRate"
          label={t('common.taxRate')}
          hint={t('auth.taxRateHint')}
          suffix="%"
          nextName="storeNames.0"
        />
        <RegionFields form={form} regionOptions={regionOptions} />
      </Card>
      <SectionHeader title={t('settings.stores')} />
      <StoreNameFields form={form} nextName="ownerName" />
      <SectionHeader title={t('auth.yourAccount')} />
      <Card gap="lg">
        <TextField
          form={form}
          name="ownerName"
          label={t('settings.yourName')}
          autoCapitalize="words"
          autoComplete="name"
          nextName="email"
        />
        <EmailField form={form} nextName="password" />
        <PasswordField
          form={form}
          name="password"
          label={t('common.password')}
          isNew
        />
      </Card>
    </FormScreen>
  );
}
