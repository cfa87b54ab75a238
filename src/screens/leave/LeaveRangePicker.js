import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarIcon } from '../../assets/icons';
import { Notice } from '../../components';
import { useAppStore, useDayRangeText, useField, useQuery } from '../../hooks';
import { getMonthRange, selectDay } from '../../utils/dayRanges';
import { LeaveCalendar } from './LeaveCalendar';

/** A form field whose value is `{ from, to }`. It shows the leave that the member already has. */
export const LeaveRangePicker = observer(function LeaveRangePicker({
  form,
  name,
  memberId,
}) {
  const { t } = useTranslation();
  const formatDayRange = useDayRangeText();
  const { leave, profile } = useAppStore();
  const today = profile.getToday();
  const [month, setMonth] = useState(() => getMonthRange(today));
  const requests = useQuery(
    leave.activeRequests,
    { memberId, ...month },
    { isEnabled: Boolean(memberId) },
  );
  const { field, errorMessage } = useField({
    form,
    name,
    validate: ({ from }) => Boolean(from) || t('leave.rangeRequired'),
  });
  const range = field.value;

  return (
    <>
      {errorMessage ? (
        <Notice tone="danger" message={errorMessage} />
      ) : (
        <Notice
          tone="blue"
          icon={CalendarIcon}
          message={range.from ? formatDayRange(range) : t('leave.rangeHint')}
        />
      )}
      <LeaveCalendar
        today={today}
        month={month}
        requests={requests.data}
        selection={range}
        onMonthChange={setMonth}
        onDayPress={day => field.onChange(selectDay(range, day))}
      />
    </>
  );
});
