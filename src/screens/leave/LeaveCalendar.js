import { es } from 'date-fns/locale/es';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';

import { ArrowLeft2Icon, ArrowRight2Icon } from '../../assets/icons';
import { AppText, Card, IconButton, Row } from '../../components';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks';
import { addDaysToDay, getPeriodRange } from '../../utils/dates';
import { getMonthRange, includesDay, listDays } from '../../utils/dayRanges';
import { CalendarDay, StatusDot } from './CalendarDay';

const MONDAY = 1;
// The library reads its theme only once, so the header and the days bring their own colours.
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

function listNames(length, localize, width) {
  return Array.from({ length }, (_, index) => localize(index, { width }));
}

// The library announces each new month to screen readers with these names.
LocaleConfig.locales.en = LocaleConfig.locales[''];
LocaleConfig.locales.es = {
  monthNames: listNames(12, es.localize.month, 'wide'),
  monthNamesShort: listNames(12, es.localize.month, 'abbreviated'),
  dayNames: listNames(7, es.localize.day, 'wide'),
  dayNamesShort: listNames(7, es.localize.day, 'abbreviated'),
};

/** A month with a dot for each of `requests` on its days. `month` and `selection` are ranges. */
export function LeaveCalendar({
  today,
  month,
  requests = [],
  selection,
  onMonthChange,
  onDayPress,
}) {
  const { t, i18n } = useTranslation();

  useEffect(() => {
    LocaleConfig.defaultLocale = i18n.language;
  }, [i18n.language]);

  const buildMarking = day => ({
    isToday: day === today,
    isSelected: includesDay(selection, day),
    isStart: day === selection.from,
    isEnd: day === selection.to,
    requests: requests.filter(request => includesDay(request, day)),
  });

  return (
    <Card style={styles.card}>
      <Calendar
        current={month.from}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        markedDates={Object.fromEntries(
          listDays(month).map(day => [day, buildMarking(day)]),
        )}
        theme={CALENDAR_THEME}
        onDayPress={({ dateString }) => onDayPress(dateString)}
        onMonthChange={({ dateString }) =>
          onMonthChange(getMonthRange(dateString))
        }
      />
      {requests.length > 0 && (
        <Row aria-hidden gap="lg" justify="center" style={styles.legend}>
          {['approved', 'pending'].map(status => (
            <Row key={status} gap="xs">
              <StatusDot status={status} />
              <AppText variant="footnote" color="muted">
                {t(`leave.statuses.${status}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
}

function CalendarHeader({ month, addMonth }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const day = month.toString('yyyy-MM-dd');
  const title = formatPattern(day, 'LLLL yyyy');
  const monday = getPeriodRange('week', day).from;

  return (
    <>
      <Row>
        <IconButton
          icon={ArrowLeft2Icon}
          label={t('leave.previousMonth')}
          color="blue"
          size={20}
          onPress={() => addMonth(-1)}
        />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          style={layout.fill}
        >
          {title[0].toUpperCase() + title.slice(1)}
        </AppText>
        <IconButton
          icon={ArrowRight2Icon}
          label={t('leave.nextMonth')}
          color="blue"
          size={20}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {listDays({ from: monday, to: addDaysToDay(monday, 6) }).map(
          weekday => (
            <AppText
              key={weekday}
              variant="badge"
              color="muted"
              align="center"
              numberOfLines={1}
              style={layout.fill}
            >
              {formatPattern(weekday, 'EEE')}
            </AppText>
          ),
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  weekdays: { gap: 0, paddingVertical: spacing.xs },
  legend: { paddingVertical: spacing.xs },
});
