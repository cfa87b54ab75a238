import { useTranslation } from 'react-i18next';

import { useAppForm } from '../../hooks/useAppForm';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, Row } from '../base/Stack';
import { Button } from '../controls/Button';
import { BottomSheet } from '../sheets/BottomSheet';
import { DateField } from './DateField';

/** Edits an inclusive `range` of days, `{ from, to }`. */
export function DateRangeSheet({ range, onApply, onClose }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const Fields = isLargeText ? Column : Row;
  const fieldFlex = isLargeText ? undefined : 1;
  const form = useAppForm({
    defaultValues: range,
    onSubmit(values) {
      onApply(values);
      onClose();
    },
  });

  return (
    <BottomSheet
      title={t('common.periods.custom')}
      footer={<Button title={t('common.apply')} onPress={form.submit} />}
      onClose={onClose}
    >
      <Fields gap="md" align={isLargeText ? 'stretch' : 'flex-start'}>
        <DateField
          form={form}
          name="from"
          label={t('common.from')}
          flex={fieldFlex}
        />
        <DateField
          form={form}
          name="to"
          label={t('common.to')}
          flex={fieldFlex}
          validate={to =>
            to >= form.getValues('from') || t('common.reversedRange')
          }
        />
      </Fields>
    </BottomSheet>
  );
}
