import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row, Surface } from '../../components';
import { formatDuration } from '../../utils/workTime';

export function HourTotals({ totals }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch">
      <Total label={t('common.periods.today')} minutes={totals.todayMinutes} />
      <Surface color="divider" style={styles.divider} />
      <Total label={t('common.periods.week')} minutes={totals.weekMinutes} />
    </Row>
  );
}

function Total({ label, minutes }) {
  const duration = formatDuration(minutes);
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${duration}`}
      flex={1}
    >
      <AppText variant="caption" color="muted" align="center">
        {label}
      </AppText>
      <AppText variant="title" align="center" isTabular>
        {duration}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1 },
});
