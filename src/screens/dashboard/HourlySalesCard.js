import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BarChart, Card, SectionHeader } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useFormatter } from '../../hooks';

const MIN_HOUR_COUNT = 6;

export function HourlySalesCard({ figures: { hourlySales, currentHour } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const description = hourlySales
    .map(({ hour, salesTotal }) => `${hour}:00 ${formatMoney(salesTotal)}`)
    .join(', ');

  return (
    <Card gap="sm">
      <SectionHeader
        title={t('dashboard.salesByHour')}
        actionTitle={t('settings.menu.reports')}
        onAction={() => navigation.navigate(ROUTES.REPORTS)}
      />
      <BarChart
        bars={buildHourlyBars(hourlySales, currentHour)}
        label={description}
        height={104}
      />
    </Card>
  );
}

/** Returns a bar for each hour from the first sale to the last, hours without sales included. */
function buildHourlyBars(hourlySales, currentHour) {
  const totalsByHour = new Map(
    hourlySales.map(({ hour, salesTotal }) => [hour, salesTotal]),
  );
  const lastHour = Math.max(...totalsByHour.keys(), MIN_HOUR_COUNT - 1);
  const firstHour = Math.min(
    ...totalsByHour.keys(),
    lastHour - MIN_HOUR_COUNT + 1,
  );
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => {
    const hour = firstHour + index;
    return {
      label: String(hour),
      value: Number(totalsByHour.get(hour) ?? 0),
      isHighlighted: hour === Math.min(currentHour, lastHour),
    };
  });
}
