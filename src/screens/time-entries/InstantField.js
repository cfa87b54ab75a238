import { useTranslation } from 'react-i18next';

import { CalendarIcon, ClockIcon } from '../../assets/icons';
import {
  Column,
  DateTimeDialog,
  FieldButton,
  FieldFrame,
  Row,
} from '../../components';
import { useDisclosure, useField, useFormatter } from '../../hooks';
import { parseDay, serializeDay } from '../../utils/dates';
import {
  changeWallTime,
  getWallTime,
  serializeTime,
} from '../../utils/workTime';

// The picker works in the phone's zone, so it gets a day on which no zone skips an hour.
const TIME_PICKER_DAY = '2021-01-13';

/** A date and a time in `timeZone`. The value is an ISO instant. */
export function InstantField({
  form,
  name,
  label,
  hint,
  timeZone,
  onDayChange,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { field, errorMessage } = useField({ form, name });
  const dateDialog = useDisclosure();
  const timeDialog = useDisclosure();
  const { day, time } = getWallTime(field.value, timeZone);
  const dateLabel = t('timeEntries.dateOf', { label });
  const timeLabel = t('timeEntries.timeOf', { label });
  const isInvalid = Boolean(errorMessage);

  function changeDay(date) {
    const newDay = serializeDay(date);
    field.onChange(changeWallTime(field.value, { day: newDay }, timeZone));
    onDayChange?.({ oldDay: day, newDay });
  }

  function changeTime(date) {
    field.onChange(
      changeWallTime(field.value, { time: serializeTime(date) }, timeZone),
    );
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Row gap="sm">
        <Column flex={3}>
          <FieldButton
            label={dateLabel}
            text={formatDate(day)}
            icon={CalendarIcon}
            isInvalid={isInvalid}
            onPress={dateDialog.open}
          />
        </Column>
        <Column flex={2}>
          <FieldButton
            label={timeLabel}
            text={time}
            icon={ClockIcon}
            isInvalid={isInvalid}
            onPress={timeDialog.open}
          />
        </Column>
      </Row>
      {dateDialog.isOpen && (
        <DateTimeDialog
          title={dateLabel}
          mode="date"
          initialDate={parseDay(day)}
          onConfirm={changeDay}
          onClose={dateDialog.close}
        />
      )}
      {timeDialog.isOpen && (
        <DateTimeDialog
          title={timeLabel}
          mode="time"
          initialDate={new Date(`${TIME_PICKER_DAY}T${time}:00`)}
          onConfirm={changeTime}
          onClose={timeDialog.close}
        />
      )}
    </FieldFrame>
  );
}
