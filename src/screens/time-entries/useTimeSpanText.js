import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks';

/** Returns a function that describes an entry's times. A clock-out on a later day gets its date. */
export function useTimeSpanText() {
  const { t } = useTranslation();
  const { formatDate, formatPattern, formatTime } = useFormatter();

  return ({ clockIn, clockOut }) => {
    if (!clockOut) {
      return t('timeEntries.openSpan', { time: formatTime(clockIn) });
    }
    const isSameDay = formatDate(clockIn) === formatDate(clockOut);
    return `${formatTime(clockIn)} – ${formatPattern(clockOut, isSameDay ? 'HH:mm' : 'HH:mm (d MMM)')}`;
  };
}
