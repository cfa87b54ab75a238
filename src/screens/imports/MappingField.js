import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  SelectField,
  SwitchField,
  TextField,
} from '../../components';
import {
  AUTOMATIC,
  NO_COLUMN,
  REQUIRED_FIELDS,
} from '../../models/scales/importMapping';

const SETTING_VALUES = {
  dateOrder: ['dayFirst', 'monthFirst', 'yearFirst'],
  weightUnit: ['kg', 'g'],
  moneyUnit: ['units', 'cents'],
  decimalSeparator: ['.', ','],
  defaultUnit: ['kg', 'unit'],
};
const SEPARATOR_NAMES = { '.': 'point', ',': 'comma' };

/** The field for one `path` of an import's mapping: a setting, or `columns.<field>`. */
export function MappingField({ form, job, path }) {
  const { t } = useTranslation();
  const question = job.questions[path];
  const [, field] = path.split('.');

  if (path === 'defaultTerminalRef') {
    return (
      <TextField
        form={form}
        name={path}
        label={t('imports.scaleName')}
        hint={question ?? t('imports.scaleNameHelp')}
        isOptional={!question}
      />
    );
  }
  if (path === 'replacesStock') {
    return (
      <SwitchField
        form={form}
        name={path}
        label={t('imports.replaceStock')}
        hint={t('imports.replaceStockHelp')}
      />
    );
  }
  if (field) {
    const options = job.columns.map(({ header, sample }, index) => ({
      value: index,
      label: header,
      description: sample,
    }));
    if (!REQUIRED_FIELDS[job.kind].includes(field)) {
      options.unshift({ value: NO_COLUMN, label: t('imports.noColumn') });
    }
    return (
      <SelectField
        form={form}
        name={path}
        label={t(`imports.fields.${field}`)}
        hint={question}
        options={options}
      />
    );
  }

  const options = SETTING_VALUES[path].map(value => ({
    value,
    label: t(`imports.settings.${path}.${SEPARATOR_NAMES[value] ?? value}`),
  }));
  return question ? (
    <ChoiceField form={form} name={path} label={question} options={options} />
  ) : (
    <SelectField
      form={form}
      name={path}
      label={t(`imports.settings.${path}.label`)}
      options={[
        { value: AUTOMATIC, label: t('imports.automatic') },
        ...options,
      ]}
    />
  );
}
