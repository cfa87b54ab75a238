import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';

export function DocumentNumberField({ form, flex }) {
  const { t } = useTranslation();

  // The return key only closes the keyboard, because the lines are still to be checked.
  return (
    <TextField
      form={form}
      name="number"
      label={t('purchasing.number')}
      flex={flex}
      autoCapitalize="characters"
      autoCorrect={false}
      onSubmitEditing={undefined}
    />
  );
}
