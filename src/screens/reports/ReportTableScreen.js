import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { useAppStore, useQuery } from '../../hooks';
import { isReportEmpty } from '../../utils/reportRows';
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
              <EmptyState
                icon={icon}
                title={
                  kind === 'waste' ? t('reports.noWaste') : t('reports.noSales')
                }
                message={t('reports.emptyHelp')}
              >
                <Button
                  title={t('reports.showPreviousPeriod')}
                  variant="secondary"
                  onPress={() => reports.filter.shiftPeriod(-1)}
                />
              </EmptyState>
            )}
          </ReportView>
        </ScrollContent>
      )}
    </ScreenContainer>
  );
});
