import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { AppText, BarChart, Card, Column, DataTable } from '../../components';
import { useAppStore } from '../../hooks';
import { listElapsedRows } from '../../utils/reportRows';
import { CollapsibleRows } from './CollapsibleRows';
import { ComparisonBadge, ComparisonNote } from './PeriodComparison';
import { ReportHeadline } from './ReportHeadline';
import { useReportFormatter } from './useReportFormatter';

const COLLAPSED_ROW_COUNT = 3;

/**
 * Charts the amount `field` of a daily sales `report` over time, above its table.
 * `columnTitles` name the table's two figures: `formatDetail(row)` and the amount.
 */
export const PeriodChartCard = observer(function PeriodChartCard({
  report,
  field,
  title,
  note,
  color,
  columnTitles,
  formatDetail,
}) {
  const { t } = useTranslation();
  const { profile, reports } = useAppStore();
  const { formatMoney, formatPattern, formatRange } = useReportFormatter();
  const { rows, totals, previous } = report;
  const today = profile.getToday();
  const grouping = reports.filter.getGrouping();

  const formatDates = row => formatRange({ from: row.date, to: row.lastDate });
  const buildCells = (label, row) => [
    label,
    formatDetail(row),
    formatMoney(row[field]),
  ];
  const currentRow = rows.find(
    row => row.date <= today && today <= row.lastDate,
  );
  const axisPattern = getAxisPattern(grouping, rows.length);
  const bars = rows.map(row => ({
    label: formatPattern(row.date, axisPattern),
    value: Number(row[field]),
    isHighlighted: !currentRow || row === currentRow,
    tooltip: `${formatDates(row)}: ${formatMoney(row[field])}`,
  }));
  const tableRows = listElapsedRows(rows, today);

  return (
    <Card gap="sm">
      <Column>
        <ReportHeadline
          title={title}
          figure={formatMoney(totals[field])}
          badge={
            <ComparisonBadge
              amount={totals[field]}
              previousAmount={previous[field]}
            />
          }
          note={note}
        />
        {previous.ticketCount > 0 && (
          <ComparisonNote
            previous={previous}
            previousAmount={previous[field]}
          />
        )}
        <BarChart bars={bars} label={title} color={color} height={170} />
      </Column>
      {totals.ticketCount === 0 ? (
        <AppText variant="caption" color="muted" align="center">
          {t('reports.noSalesHelp')}
        </AppText>
      ) : (
        <CollapsibleRows
          rows={tableRows}
          collapsedCount={COLLAPSED_ROW_COUNT}
          expandTitle={t(`reports.showAllGroups.${grouping}`)}
        >
          {visibleRows => (
            <DataTable
              header={[t(`reports.groups.${grouping}`), ...columnTitles]}
              rows={visibleRows.map(row => buildCells(formatDates(row), row))}
              total={
                visibleRows.length === tableRows.length &&
                buildCells(t('common.total'), totals)
              }
            />
          )}
        </CollapsibleRows>
      )}
    </Card>
  );
});

/** Returns the shortest pattern that gives each of `barCount` bars a different label. */
function getAxisPattern(grouping, barCount) {
  return {
    day: barCount <= 7 ? 'EEE' : 'd',
    week: 'd MMM',
    month: barCount <= 12 ? 'MMM' : 'MMM ’yy',
  }[grouping];
}
