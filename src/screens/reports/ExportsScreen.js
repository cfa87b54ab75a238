import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  BankIcon,
  BoxIcon,
  ClockIcon,
  PercentageSquareIcon,
  Receipt2Icon,
  TruckFastIcon,
  Wallet3Icon,
} from '../../assets/icons';
import {
  AppText,
  ListCard,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { useAppStore } from '../../hooks';
import { ExportRow } from './ExportRow';
import { ReportToolbar } from './ReportToolbar';

export const ExportsScreen = observer(function ExportsScreen() {
  const { t } = useTranslation();
  const { reports } = useAppStore();
  return (
    <ScreenContainer
      title={t('reports.exports')}
      toolbar={<ReportToolbar filter={reports.exportFilter} />}
    >
      <ScrollContent>
        <ListCard>
          <ExportRow kind="sales" icon={PercentageSquareIcon} tone="blue" />
          <ExportRow kind="tickets" icon={Receipt2Icon} tone="blue" />
          <ExportRow kind="purchases" icon={TruckFastIcon} tone="indigo" />
          <ExportRow kind="payments" icon={BankIcon} tone="success" />
          <ExportRow kind="cashClosings" icon={Wallet3Icon} tone="success" />
          <ExportRow kind="stockValue" icon={BoxIcon} tone="danger" />
          <ExportRow kind="hours" icon={ClockIcon} tone="warning" />
        </ListCard>
        <AppText variant="caption" color="muted" align="center">
          {t('reports.exportsHelp')}
        </AppText>
      </ScrollContent>
    </ScreenContainer>
  );
});
