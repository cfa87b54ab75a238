import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ScreenContainer, ScrollContent } from '../../components';
import { useAppStore, useQuery } from '../../hooks';
import { isReportEmpty } from '../../utils/reportRows';
import { EmptyReport } from './EmptyReport';
import { REPORT_TABLES } from './reportTables';
import { ReportToolbar } from './ReportToolbar';
import { ReportView } from './ReportView';

/** `route.params.kind` is a key of `REPORT_TABLES`. */
export const ReportTableScreen = observer(function ReportTableScreen({
  route,
}) {
  const { kind } = route.params;
  const { icon, Content } = REPORT_TABLES[kind];
  const { t } = useTranslation();
  const { reports } = useAppStore();
  const result = useQuery(reports[kind], reports.filter.getParams());

  return (
    <ScreenContainer
      title={t(`reports.tables.${kind}.title`)}
      toolbar={<ReportToolbar filter={reports.filter} />}
    >
      {result.data && !isReportEmpty(result.data) ? (
        <Content result={result} />
      ) : (
        <ScrollContent onRefresh={result.load}>
          <ReportView result={result}>
            {() => (
              <EmptyReport
                icon={icon}
                title={
                  kind === 'waste' ? t('reports.noWaste') : t('reports.noSales')
                }
              />
            )}
          </ReportView>
        </ScrollContent>
      )}
    </ScreenContainer>
  );
});
