import { observer } from 'mobx-react-lite';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row, SelectField, SwitchField } from '../../components';
import { useAppStore, useFormatter } from '../../hooks';
import { normalizeBarcode } from '../../utils/barcodes';
import {
  LABEL_PREFIXES,
  parseLabelValue,
  readScaleLabel,
} from '../../utils/scaleLabels';
import { joinDetails } from '../../utils/text';
import { BarcodeField } from '../scanning/BarcodeField';
import { LayoutDigits } from './LayoutDigits';
import { buildLayout, VALUE_FORMATS } from './layoutFormValues';

const PLU_DIGIT_COUNTS = [3, 4, 5, 6];
const EXAMPLE_DIGITS = '00275';

function buildPlainOptions(values) {
  return values.map(value => ({ value, label: String(value) }));
}

export const LabelLayoutFields = observer(function LabelLayoutFields({ form }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const { catalog } = useAppStore();
  const values = useWatch({ control: form.control });
  const layout = buildLayout(values);
  const barcode = normalizeBarcode(values.sampleCode.trim());
  const reading = readScaleLabel(barcode, [layout]);

  function formatValue({ valueType, value }) {
    return valueType === 'price'
      ? formatMoney(value)
      : formatQuantity(value, 'kg');
  }

  function validateSampleCode(text) {
    const isReadable =
      readScaleLabel(normalizeBarcode(text.trim()), [
        buildLayout(form.getValues()),
      ]) !== null;
    return isReadable || t('labels.layouts.unreadableSample');
  }

  const valueFormatOptions = VALUE_FORMATS.map(
    ({ valueType, decimals }, index) => ({
      value: index,
      label: joinDetails(
        t(`labels.layouts.valueTypes.${valueType}`),
        t('labels.layouts.decimalCount', { count: decimals }),
      ),
      description: t('labels.layouts.valueExample', {
        digits: EXAMPLE_DIGITS,
        value: formatValue({
          valueType,
          value: parseLabelValue(EXAMPLE_DIGITS, decimals),
        }),
      }),
    }),
  );

  return (
    <>
      <LayoutDigits layout={layout} barcode={reading ? barcode : undefined} />
      <Row align="flex-start">
        <SelectField
          form={form}
          name="prefix"
          label={t('labels.layouts.prefix')}
          options={buildPlainOptions(LABEL_PREFIXES)}
          flex={1}
        />
        <SelectField
          form={form}
          name="pluDigits"
          label={t('labels.layouts.pluDigits')}
          options={buildPlainOptions(PLU_DIGIT_COUNTS)}
          flex={1}
        />
      </Row>
      <SelectField
        form={form}
        name="valueFormatIndex"
        label={t('labels.layouts.valueFormat')}
        options={valueFormatOptions}
      />
      <SwitchField
        form={form}
        name="hasVerifier"
        label={t('labels.layouts.verifier')}
        hint={t('labels.layouts.verifierHint')}
      />
      <BarcodeField
        form={form}
        name="sampleCode"
        label={t('labels.layouts.sampleCode')}
        hint={
          reading
            ? joinDetails(
                catalog.itemIndex.findByPlu(reading.plu)?.name,
                `PLU ${reading.plu}`,
                formatValue(reading),
              )
            : t('labels.layouts.sampleCodeHint')
        }
        inputMode="numeric"
        isOptional
        validate={validateSampleCode}
        // A keyboard scanner ends with Enter, which must not save a layout before it is checked.
        onSubmitEditing={undefined}
      />
    </>
  );
});
