import { useTranslation } from 'react-i18next';

import { PeriodChartCard } from './PeriodChartCard';
import { useReportFormatter } from './useReportFormatter';

export function DailySalesCard({ report, grouping }) {
  const { t } = useTranslation();
  const { formatNumber } = useReportFormatter();
  return (
    <PeriodChartCard
      report={report}
      field="salesTotal"
      title={t(`reports.salesTitles.${grouping}`)}
      columnTitles={[t('reports.tickets'), t('reports.sales')]}
      formatDetail={row => formatNumber(row.ticketCount)}
    />
  );
}

export function GrossProfitCard({ report }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useReportFormatter();
  const { grossProfitWithoutTax, marginPercent } = report.totals;
  return (
    <PeriodChartCard
      report={report}
      field="grossProfit"
      title={t('reports.grossProfit')}
      note={
        marginPercent !== null &&
        t('reports.profitNote', {
          amount: formatMoney(grossProfitWithoutTax),
          margin: formatPercent(marginPercent),
        })
      }
      color="successFill"
      columnTitles={[t('reports.withoutTax'), t('reports.withTax')]}
      formatDetail={row => formatMoney(row.grossProfitWithoutTax)}
    />
  );
}
