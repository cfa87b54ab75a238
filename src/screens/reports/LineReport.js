import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  CardList,
  Chip,
  Column,
  RefreshErrorNotice,
  Row,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks';
import { LINE_METRICS } from '../../models/reports/ReportStore';
import { getSign } from '../../utils/money';
import { rankRows } from '../../utils/reportRows';
import { joinDetails } from '../../utils/text';
import { ReportHeadline } from './ReportHeadline';
import { useReportFormatter } from './useReportFormatter';

/** Items or categories, ranked by the chosen metric. The other metrics follow as a caption. */
export const LineReport = observer(function LineReport({ result }) {
  const { t } = useTranslation();
  const { lineMetric, setLineMetric } = useAppStore().reports;
  const formatMetric = useMetricFormatter();
  const { rows, totals } = result.data;
  const rankedRows = useMemo(
    () => rankRows(rows, lineMetric),
    [rows, lineMetric],
  );

  function describeOtherMetrics(row) {
    const [firstCaption, ...otherCaptions] = LINE_METRICS.filter(
      metric => metric !== lineMetric,
    )
      .map(metric =>
        t(`reports.metrics.${metric}.caption`, {
          value: formatMetric(row, metric),
        }),
      )
      // A line may break between two metrics, but not inside one.
      .map(caption => caption.replace(/ /g, '\u00a0'));
    return `${firstCaption}\n${joinDetails(...otherCaptions)}`;
  }

  return (
    <CardList
      records={rankedRows}
      renderRow={row => (
        <LineRow
          name={row.name}
          figure={formatMetric(row, lineMetric)}
          isNegative={getSign(row[lineMetric] ?? 0) < 0}
          caption={describeOtherMetrics(row)}
        />
      )}
      header={
        <>
          <RefreshErrorNotice result={result} />
          <Card gap="md">
            <ReportHeadline
              title={t(`reports.metrics.${lineMetric}.title`)}
              figure={formatMetric(totals, lineMetric)}
              note={describeOtherMetrics(totals)}
            />
            <Row gap="sm">
              {LINE_METRICS.map(metric => (
                <Chip
                  key={metric}
                  title={t(`reports.metrics.${metric}.chip`)}
                  isSelected={metric === lineMetric}
                  isStretched
                  onPress={() => setLineMetric(metric)}
                />
              ))}
            </Row>
          </Card>
        </>
      }
      onRefresh={result.load}
    />
  );
});

/** Unlike a `ListRow` subtitle, `caption` spans the full width, which two metrics need. */
function LineRow({ name, figure, isNegative, caption }) {
  return (
    <Column style={styles.row}>
      <Row align="flex-start">
        <Column flex={1}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
        </Column>
        <AppText
          variant="bodyStrong"
          color={isNegative ? 'danger' : 'text'}
          align="right"
          isTabular
          style={styles.figure}
        >
          {figure}
        </AppText>
      </Row>
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    </Column>
  );
}

function useMetricFormatter() {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatOptionalPercent, formatQuantity } =
    useReportFormatter();

  function formatQuantities({ weight, unitCount }) {
    const weightText = getSign(weight) > 0 && formatQuantity(weight, 'kg');
    const unitText =
      unitCount > 0 &&
      t('common.unitCount', {
        count: unitCount,
        quantity: formatNumber(unitCount),
      });
    return [weightText, unitText].filter(Boolean).join(' + ');
  }

  return (row, metric) => {
    if (metric === 'weight') {
      return formatQuantities(row);
    }
    return metric === 'marginPercent'
      ? formatOptionalPercent(row[metric])
      : formatMoney(row[metric]);
  };
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  figure: { maxWidth: '50%' },
});
