import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  HorizontalBarChart,
  SectionHeader,
  TableRow,
  TotalRow,
} from '../../components';
import { rankRows } from '../../utils/reportRows';
import { CollapsibleRows } from './CollapsibleRows';

/**
 * Charts `rows` from the highest `field` to the lowest, inside their table of totals.
 * `formatFigures` returns the `[detail, value]` texts of a row or of `totals`.
 */
export function RankingCard({
  title,
  header,
  rows,
  totals,
  field,
  color,
  getLabel = row => row.name,
  formatFigures,
  emptyMessage,
  note,
  children,
}) {
  const { t } = useTranslation();
  const buildChartRow = row => ({
    cells: [getLabel(row), ...formatFigures(row)],
    value: Number(row[field]),
  });

  return (
    <Card gap="sm">
      <SectionHeader title={title} />
      {rows.length === 0 ? (
        <AppText color="muted">{emptyMessage}</AppText>
      ) : (
        <CollapsibleRows rows={rankRows(rows, field)}>
          {visibleRows => (
            <>
              {header && <TableRow cells={header} variant="header" />}
              <HorizontalBarChart
                rows={visibleRows.map(buildChartRow)}
                color={color}
              />
              <TotalRow cells={[t('common.total'), ...formatFigures(totals)]} />
            </>
          )}
        </CollapsibleRows>
      )}
      {rows.length > 0 && Boolean(note) && (
        <AppText variant="footnote" color="muted">
          {note}
        </AppText>
      )}
      {children}
    </Card>
  );
}
