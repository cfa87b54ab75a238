import { useTranslation } from 'react-i18next';

import { DecimalField } from '../../components';

/** A weight or a number of units, with the keypad and suffix of `unit`. */
export function QuantityField({ unit, ...props }) {
  const { t } = useTranslation();
  return (
    <DecimalField
      inputMode={unit === 'kg' ? 'decimal' : 'numeric'}
      suffix={t(`stock.unitSuffixes.${unit}`)}
      {...props}
    />
  );
}

/** The quantity of the line at `index` of a form's `lines`. The return key never submits. */
export function LineQuantityField({ form, lines, index, ...props }) {
  const nextName =
    index + 1 < lines.length ? `lines.${index + 1}.quantity` : undefined;
  return (
    <QuantityField
      form={form}
      name={`lines.${index}.quantity`}
      label={lines[index].name}
      unit={lines[index].unit}
      placeholder=""
      selectTextOnFocus
      nextName={nextName}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
      {...props}
    />
  );
}
