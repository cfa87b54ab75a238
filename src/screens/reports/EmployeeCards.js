import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, DataTable, Notice } from '../../components';
import { ROUTES } from '../../constants/routes';
import { getSign } from '../../utils/money';
import { rankRows } from '../../utils/reportRows';
import { formatDuration } from '../../utils/workTime';
import { CollapsibleRows } from './CollapsibleRows';
import { RankingCard } from './RankingCard';
import { ReportHeadline } from './ReportHeadline';
import { useReportFormatter } from './useReportFormatter';

export function EmployeeSalesCard({ report: { rows, totals } }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useReportFormatter();
  return (
    <RankingCard
      title={t('reports.salesPerEmployee')}
      header={[t('reports.employee'), t('reports.tickets'), t('reports.sales')]}
      rows={rows.filter(row => row.ticketCount > 0)}
      totals={totals}
      field="salesTotal"
      getLabel={row => row.name ?? t('reports.scales')}
      formatFigures={row => [
        formatNumber(row.ticketCount),
        formatMoney(row.salesTotal),
      ]}
      emptyMessage={t('reports.noEmployeeSales')}
    />
  );
}

export function EmployeeHoursCard({ report: { rows, totals } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useReportFormatter();
  return (
    <RankingCard
      title={t('reports.hoursPerEmployee')}
      header={[t('reports.employee'), t('reports.shifts'), t('reports.hours')]}
      rows={rows.filter(row => row.shiftCount > 0)}
      totals={totals}
      field="minutes"
      color="orangeFill"
      formatFigures={row => [
        formatNumber(row.shiftCount),
        formatDuration(row.minutes),
      ]}
      emptyMessage={t('reports.noHours')}
    >
      {totals.flaggedShiftCount > 0 && (
        <Notice
          message={t('reports.flaggedShifts', {
            count: totals.flaggedShiftCount,
          })}
          onPress={() => navigation.navigate(ROUTES.REVIEW)}
        />
      )}
    </RankingCard>
  );
}

export function SalesPerHourCard({ report: { rows, totals } }) {
  const { t } = useTranslation();
  const { formatOptionalMoney } = useReportFormatter();
  return (
    <RankingCard
      title={t('reports.salesPerHour')}
      header={[t('reports.employee'), null, t('reports.perHour')]}
      rows={rows.filter(row => row.memberId !== null)}
      totals={totals}
      field="salesPerHour"
      color="primary"
      formatFigures={row => [null, formatOptionalMoney(row.salesPerHour)]}
      emptyMessage={t('reports.noSalesPerHour')}
      note={t('reports.salesPerHourNote')}
    />
  );
}

export function LabourCostCard({ report: { rows, totals } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatOptionalPercent } = useReportFormatter();
  const workedRows = rows.filter(row => row.minutes > 0);
  const missingCostCount = workedRows.filter(
    row => getSign(row.labourCost) === 0,
  ).length;
  const buildCells = (label, row) => [
    label,
    formatDuration(row.minutes),
    formatMoney(row.labourCost),
  ];

  return (
    <Card gap="sm">
      <ReportHeadline
        title={t('reports.labourShare')}
        figure={formatOptionalPercent(totals.labourCostPercent)}
        note={t('reports.labourNote', {
          cost: formatMoney(totals.labourCost),
          sales: formatMoney(totals.salesTotal),
        })}
      />
      {workedRows.length > 0 && (
        <CollapsibleRows rows={rankRows(workedRows, 'labourCost')}>
          {visibleRows => (
            <DataTable
              header={[
                t('reports.employee'),
                t('reports.hours'),
                t('reports.cost'),
              ]}
              rows={visibleRows.map(row => buildCells(row.name, row))}
              total={buildCells(t('common.total'), totals)}
            />
          )}
        </CollapsibleRows>
      )}
      {missingCostCount > 0 && (
        <Notice
          message={t('reports.missingHourlyCosts', { count: missingCostCount })}
          onPress={() => navigation.navigate(ROUTES.EMPLOYEES)}
        />
      )}
    </Card>
  );
}
