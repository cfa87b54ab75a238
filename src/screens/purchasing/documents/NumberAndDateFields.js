import { useTranslation } from 'react-i18next';

import { DateField, Row, TextField } from '../../../components';

/** The `number` and `date` of a delivery note or an invoice. */
export function NumberAndDateFields({ form }) {
  const { t } = useTranslation();

  return (
    <Row align="flex-start">
      <TextField
        form={form}
        name="number"
        label={t('purchasing.number')}
        flex={4}
        autoCapitalize="characters"
        autoCorrect={false}
        // The return key only closes the keyboard, because the lines are still to be checked.
        onSubmitEditing={undefined}
      />
      <DateField form={form} name="date" label={t('common.date')} flex={5} />
    </Row>
  );
}
