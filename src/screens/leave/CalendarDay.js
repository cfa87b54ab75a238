import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Surface, Touchable } from '../../components';
import { radii, sizes } from '../../constants/theme';
import { useFormatter, useTheme } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { TONES_BY_STATUS } from './leaveStyles';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 7;

/** The calendar's `dayComponent`. `marking` is missing for one render after the month changes. */
export function CalendarDay({ date, marking = {}, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isToday, isSelected, isStart, isEnd, requests = [] } = marking;
  const isFilled = isStart || isEnd;
  const textColor = isSelected || isToday ? 'blue' : 'text';

  return (
    <Surface
      color={isSelected ? 'blueTint' : 'transparent'}
      style={[styles.cell, isStart && styles.start, isEnd && styles.end]}
    >
      <Touchable
        aria-label={joinDetails(
          formatDate(date.dateString),
          isToday && t('common.periods.today'),
          ...requests.map(
            ({ memberName, status }) =>
              `${memberName}: ${t(`leave.statuses.${status}`)}`,
          ),
        )}
        aria-selected={isSelected}
        color={isFilled ? 'primaryFill' : 'transparent'}
        borderColor={isToday && !isSelected ? 'primary' : 'transparent'}
        onPress={() => onPress(date)}
        style={styles.day}
      >
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={isFilled ? 'onFill' : textColor}
          isTabular
        >
          {date.day}
        </AppText>
        <View style={styles.dots}>
          {requests.slice(0, MAX_DOT_COUNT).map(({ id, status }) => (
            <StatusDot key={id} status={status} isOnFill={isFilled} />
          ))}
        </View>
      </Touchable>
    </Surface>
  );
}

/** Solid for approved leave and hollow for pending, so that colour is not the only difference. */
export function StatusDot({ status, isOnFill = false }) {
  const color =
    useTheme().colors[isOnFill ? 'onFill' : TONES_BY_STATUS[status]];
  return (
    <View
      style={[
        styles.dot,
        { borderColor: color },
        status === 'approved' && { backgroundColor: color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  start: {
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
  },
  end: {
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 11,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  dots: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
});
