import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ChartIcon, ExportCurveIcon } from '../../assets/icons';
import {
  IconButton,
  ListCard,
  ListRow,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useQuery } from '../../hooks';
import {
  EmployeeHoursCard,
  EmployeeSalesCard,
  LabourCostCard,
  SalesPerHourCard,
} from './EmployeeCards';
import { EmptyReport } from './EmptyReport';
import { REPORT_TABLES } from './reportTables';
import { ReportToolbar } from './ReportToolbar';
import { ReportView } from './ReportView';
import { DailySalesCard, GrossProfitCard } from './SalesCards';

export const ReportsScreen = observer(function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const { reports } = useAppStore();
  const params = reports.filter.getParams();
  const grouping = reports.filter.getGrouping();
  const result = collectResults([
    useQuery(reports.dailySales, {
      ...params,
      groupBy: grouping,
      includePrevious: true,
    }),
    useQuery(reports.employees, params),
  ]);

  function openExports() {
    reports.copyFilterToExports();
    navigation.navigate(ROUTES.EXPORTS);
  }

  return (
    <ScreenContainer
      title={t('reports.title')}
      actions={
        <IconButton
          icon={ExportCurveIcon}
          label={t('reports.exports')}
          onPress={openExports}
        />
      }
      toolbar={<ReportToolbar filter={reports.filter} />}
    >
      <ScrollContent onRefresh={result.load}>
        {/* The key clears the selected bars and expanded tables when the filter changes. */}
        <ReportView key={JSON.stringify(params)} result={result}>
          {([salesReport, employeeReport]) => (
            <>
              <ReportCards
                salesReport={salesReport}
                employeeReport={employeeReport}
                grouping={grouping}
              />
              <SectionHeader title={t('reports.moreReports')} />
              <ListCard>
                {Object.entries(REPORT_TABLES).map(([kind, { icon, tone }]) => (
                  <ListRow
                    key={kind}
                    icon={icon}
                    tone={tone}
                    title={t(`reports.tables.${kind}.title`)}
                    subtitle={t(`reports.tables.${kind}.description`)}
                    hasChevron
                    onPress={() =>
                      navigation.navigate(ROUTES.REPORT_TABLE, { kind })
                    }
                  />
                ))}
              </ListCard>
            </>
          )}
        </ReportView>
      </ScrollContent>
    </ScreenContainer>
  );
});

function ReportCards({ salesReport, employeeReport, grouping }) {
  const { t } = useTranslation();
  const { shiftCount, flaggedShiftCount } = employeeReport.totals;

  if (salesReport.totals.ticketCount + shiftCount + flaggedShiftCount === 0) {
    return <EmptyReport icon={ChartIcon} title={t('reports.noSales')} />;
  }
  return (
    <>
      <DailySalesCard report={salesReport} grouping={grouping} />
      <EmployeeSalesCard report={employeeReport} />
      <GrossProfitCard report={salesReport} />
      <EmployeeHoursCard report={employeeReport} />
      <SalesPerHourCard report={employeeReport} />
      <LabourCostCard report={employeeReport} />
    </>
  );
}

/** Returns one result whose `data` lists that of `results`, once all of them have some. */
function collectResults(results) {
  const data = results.map(result => result.data);
  return {
    data: data.includes(undefined) ? undefined : data,
    error: results.find(result => result.error)?.error ?? null,
    load: () => Promise.all(results.map(result => result.load())),
  };
}
