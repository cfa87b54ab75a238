import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components';

const NO_OPTIONS = { currencies: [], timeZones: [] };

/** A business's `currency` and `timeZone`. Without `regionOptions` they offer only their values. */
export function RegionFields({ form, regionOptions = NO_OPTIONS }) {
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
        options={listValueFirst(currencyOptions, form.getValues('currency'))}
      />
      <SelectField
        form={form}
        name="timeZone"
        label={t('settings.timeZone')}
        hint={t('settings.timeZoneHint')}
        options={listValueFirst(timeZoneOptions, form.getValues('timeZone'))}
      />
    </>
  );
}

function listValueFirst(options, value) {
  if (value === null) {
    return options;
  }
  // A phone can report a valid zone that is not listed, such as UTC or an alias.
  const chosenOption = options.find(option => option.value === value) ?? {
    value,
    label: value.replaceAll('_', ' '),
  };
  return [chosenOption, ...options.filter(option => option !== chosenOption)];
}
