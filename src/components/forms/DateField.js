import { CalendarIcon } from '../../assets/icons';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useField } from '../../hooks/useField';
import { useFormatter } from '../../hooks/useFormatter';
import { parseDay, serializeDay } from '../../utils/dates';
import { DateTimeDialog } from './DateTimeDialog';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';

/** A calendar date. The value is `yyyy-MM-dd`, and the field needs a default one. */
export function DateField({ form, name, label, hint, flex, validate }) {
  const { formatDate } = useFormatter();
  const { field, errorMessage } = useField({ form, name, validate });
  const dialog = useDisclosure();

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      flex={flex}
    >
      <FieldButton
        label={label}
        text={formatDate(field.value)}
        icon={CalendarIcon}
        isInvalid={Boolean(errorMessage)}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <DateTimeDialog
          title={label}
          mode="date"
          initialDate={parseDay(field.value)}
          onConfirm={date => field.onChange(serializeDay(date))}
          onClose={dialog.close}
        />
      )}
    </FieldFrame>
  );
}
