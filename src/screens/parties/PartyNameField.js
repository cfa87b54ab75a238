import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import { useQuery } from '../../hooks';
import { normalizeSearchText } from '../../utils/text';

/**
 * A customer's or supplier's `name`. A new or changed name must differ from those in
 * `activeQuery`, because pickers show only names.
 */
export const PartyNameField = observer(function PartyNameField({
  form,
  activeQuery,
  ...inputProps
}) {
  const { t } = useTranslation();
  // After a lost response, the list includes the record that this form created.
  const parties = (useQuery(activeQuery).data ?? []).filter(
    party => party.clientId !== form.clientId,
  );

  function validateName(text) {
    const matchesText = name =>
      normalizeSearchText(name) === normalizeSearchText(text.trim());
    const duplicate = parties.find(({ name }) => matchesText(name));
    return (
      !duplicate ||
      matchesText(form.formState.defaultValues.name) ||
      t('parties.duplicateName', { name: duplicate.name })
    );
  }

  return (
    <TextField
      form={form}
      name="name"
      label={t('common.name')}
      autoCapitalize="words"
      validate={validateName}
      nextName="taxId"
      {...inputProps}
    />
  );
});
