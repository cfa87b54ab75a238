import { useTranslation } from 'react-i18next';

import {
  Card,
  CardList,
  DataTable,
  ListRow,
  RefreshErrorNotice,
  ScrollContent,
} from '../../components';
import { getSign } from '../../utils/money';
import { useStockText } from '../stock/useStockText';
import { RankingCard } from './RankingCard';
import { ReportHeadline } from './ReportHeadline';
import { useReportFormatter } from './useReportFormatter';

export function PaymentMethodReport({ result }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useReportFormatter();
  const { rows, totals } = result.data;
  return (
    <ScrollContent onRefresh={result.load}>
      <RefreshErrorNotice result={result} />
      <RankingCard
        title={t('reports.salesByMethod')}
        header={[t('reports.method'), t('reports.share'), t('reports.sales')]}
        rows={rows}
        totals={totals}
        field="salesTotal"
        color="primary"
        getLabel={row => t(`sales.methods.${row.method}`)}
        formatFigures={row => [
          row.sharePercent && formatPercent(row.sharePercent),
          formatMoney(row.salesTotal),
        ]}
        note={
          getSign(totals.scaleCardTotal) > 0 &&
          t('reports.scaleCardNote', {
            amount: formatMoney(totals.scaleCardTotal),
          })
        }
      />
    </ScrollContent>
  );
}

export function TaxReport({ result }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useReportFormatter();
  const { rows, totals } = result.data;
  const buildCells = (label, row) => [
    label,
    formatMoney(row.base),
    formatMoney(row.tax),
  ];
  return (
    <ScrollContent onRefresh={result.load}>
      <RefreshErrorNotice result={result} />
      <Card gap="sm">
        <ReportHeadline
          title={t('reports.taxOnSales')}
          figure={formatMoney(totals.tax)}
          note={t('reports.taxNote')}
        />
        <DataTable
          header={[t('reports.rate'), t('reports.taxBase'), t('reports.tax')]}
          rows={rows.map(row => buildCells(formatPercent(row.rate), row))}
          total={buildCells(t('common.total'), totals)}
        />
      </Card>
      <RankingCard
        title={t('reports.salesByRate')}
        rows={rows}
        totals={totals}
        field="total"
        getLabel={row => formatPercent(row.rate)}
        formatFigures={row => [null, formatMoney(row.total)]}
      />
    </ScrollContent>
  );
}

export function WasteReport({ result }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useReportFormatter();
  const { formatStock } = useStockText();
  const { rows, reasons, totals } = result.data;

  return (
    <CardList
      records={rows}
      getKey={row => row.itemId}
      getSectionTitle={() => t('reports.byItem')}
      renderRow={row => (
        <ListRow
          title={row.name}
          subtitle={formatStock(row.quantity, row.unit)}
          value={formatMoney(row.value)}
        />
      )}
      header={
        <>
          <RefreshErrorNotice result={result} />
          <Card>
            <ReportHeadline
              title={t('reports.wasteAtCost')}
              figure={formatMoney(totals.value)}
              note={
                totals.salesPercent !== null &&
                t('reports.shareOfSales', {
                  share: formatPercent(totals.salesPercent),
                })
              }
            />
          </Card>
          <RankingCard
            title={t('reports.byReason')}
            rows={reasons}
            totals={totals}
            field="value"
            color="danger"
            getLabel={row => t(`stock.waste.reasons.${row.reason}`)}
            formatFigures={row => [null, formatMoney(row.value)]}
          />
        </>
      }
      onRefresh={result.load}
    />
  );
}
