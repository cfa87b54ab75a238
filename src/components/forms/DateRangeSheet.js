import { useTranslation } from 'react-i18next';

import { useAppForm } from '../../hooks/useAppForm';
import { Row } from '../base/Stack';
import { Button } from '../controls/Button';
import { BottomSheet } from '../sheets/BottomSheet';
import { DateField } from './DateField';

/** Edits an inclusive `range` of days, `{ from, to }`. */
export function DateRangeSheet({ range, onApply, onClose }) {
  const { t } = useTranslation();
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
      <Row align="flex-start">
        <DateField form={form} name="from" label={t('common.from')} flex={1} />
        <DateField
          form={form}
          name="to"
          label={t('common.to')}
          flex={1}
          validate={to =>
            to >= form.getValues('from') || t('common.reversedRange')
          }
        />
      </Row>
    </BottomSheet>
  );
}
