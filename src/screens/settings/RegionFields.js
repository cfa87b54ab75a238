import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components';

/** The `currency` and `timeZone` fields of a business. */
export function RegionFields({ form, regionOptions }) {
  const { t } = useTranslation();
  const currencyOptions = regionOptions.currencies.map(({ code, name }) => ({
    value: code,
    label: `${code} · ${name}`,
  }));
  const timeZoneOptions = regionOptions.timeZones.map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return (
    <>
      <SelectField
        form={form}
        name="currency"
        label={t('settings.currency')}
        options={includeValue(currencyOptions, form.getValues('currency'))}
      />
      <SelectField
        form={form}
        name="timeZone"
        label={t('settings.timeZone')}
        hint={t('settings.timeZoneHint')}
        options={includeValue(timeZoneOptions, form.getValues('timeZone'))}
      />
    </>
  );
}

// A phone can report a valid zone that is not listed, such as UTC or an alias.
function includeValue(options, value) {
  const isListed =
    value === null || options.some(option => option.value === value);
  return isListed
    ? options
    : [{ value, label: value.replaceAll('_', ' ') }, ...options];
}
