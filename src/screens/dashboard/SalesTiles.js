import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Badge,
  Card,
  Column,
  FigureText,
  GradientCard,
  Row,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks';
import { calculatePercentChange, getSign } from '../../utils/money';

export function SalesTiles({ figures, onPress }) {
  const { t } = useTranslation();
  const { formatLongDate, formatMoney, formatNumber } = useFormatter();

  return (
    <Row align="stretch">
      <GradientCard onPress={onPress} style={styles.totalCard}>
        <Column>
          <AppText variant="bodyStrong" color="onFill">
            {t('dashboard.salesToday')}
          </AppText>
          <AppText variant="caption" color="onFill">
            {formatLongDate(figures.date)}
          </AppText>
        </Column>
        <FigureText color="onFill">
          {formatMoney(figures.salesTotal)}
        </FigureText>
        <WeekComparison figures={figures} />
      </GradientCard>
      <Column gap="md" style={styles.smallTiles}>
        <SmallTile
          label={t('dashboard.tickets')}
          value={formatNumber(figures.ticketCount)}
          color="indigoFill"
          textColor="onFill"
          onPress={onPress}
        />
        <SmallTile
          label={t('dashboard.averageTicket')}
          value={formatMoney(figures.averageTicket)}
          color="orangeFill"
          textColor="onOrangeFill"
          onPress={onPress}
        />
      </Column>
    </Row>
  );
}

function WeekComparison({ figures }) {
  const { t } = useTranslation();
  const { formatPattern, formatPercent } = useFormatter();
  const change = calculatePercentChange(
    figures.salesTotal,
    figures.lastWeekSalesTotal,
  );
  if (change === null) {
    return null;
  }

  const arrow = getSign(change) < 0 ? '↓' : '↑';
  const values = {
    change: `${arrow} ${formatPercent(Math.abs(change))}`,
    weekday: formatPattern(figures.date, 'EEEE'),
  };
  const title =
    getSign(change) === 0
      ? t('dashboard.sameAsLastWeek', values)
      : t('dashboard.changeOnLastWeek', values);
  return <Badge tone="onFill" title={title} />;
}

function SmallTile({ label, value, color, textColor, onPress }) {
  return (
    <Card color={color} onPress={onPress} style={styles.smallTile}>
      <AppText variant="caption" color={textColor}>
        {label}
      </AppText>
      <FigureText variant="title" color={textColor}>
        {value}
      </FigureText>
    </Card>
  );
}

const styles = StyleSheet.create({
  totalCard: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  smallTiles: { width: '33%' },
  smallTile: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
});
