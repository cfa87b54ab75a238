import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Column,
  ListCard,
  QueryView,
  Row,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useQuery, useToday } from '../../hooks';
import { QueueNotice } from '../queue/QueueNotice';
import { ReviewNotice } from '../review/ReviewNotice';
import { SaleRow } from '../sales/SaleRow';
import { DashboardHeader } from './DashboardHeader';
import { HourlySalesCard } from './HourlySalesCard';
import { NoSalesPrompt } from './NoSalesPrompt';
import { SalesTiles } from './SalesTiles';
import { SetupGuide } from './SetupGuide';
import { StatusTiles } from './StatusTiles';

export const DashboardScreen = observer(function DashboardScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { dashboard, profile, sales } = useAppStore();
  // The server chooses the day; `today` is a parameter so that midnight starts a new query.
  const result = useQuery(dashboard.figures, {
    storeId: profile.currentStore.id,
    today: useToday(),
  });

  function openTodaysSales() {
    sales.resetFilters();
    navigation.navigate(ROUTES.SALES);
  }

  return (
    <ScreenContainer header={<DashboardHeader />}>
      <ScrollContent onRefresh={result.load}>
        <QueryView result={result} skeleton={<DashboardSkeleton />}>
          {figures => (
            <>
              <SalesTiles figures={figures} onPress={openTodaysSales} />
              <StatusTiles figures={figures} />
              <ReviewNotice />
              <QueueNotice />
              <SetupGuide progress={figures} />
              {figures.ticketCount > 0 ? (
                <HourlySalesCard figures={figures} />
              ) : (
                figures.hasSales && <NoSalesPrompt />
              )}
              {figures.recentSales.length > 0 && (
                <>
                  <SectionHeader
                    title={t('dashboard.latestSales')}
                    actionTitle={t('common.seeAll')}
                    onAction={openTodaysSales}
                  />
                  <ListCard>
                    {figures.recentSales.map(sale => (
                      <SaleRow key={sale.id} sale={sale} />
                    ))}
                  </ListCard>
                </>
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </ScreenContainer>
  );
});

function DashboardSkeleton() {
  return (
    <Skeleton>
      <Row>
        <SkeletonBlock flex={2} height={148} />
        <Column flex={1} gap="md">
          <SkeletonBlock height={68} />
          <SkeletonBlock height={68} />
        </Column>
      </Row>
      <Row>
        <SkeletonBlock flex={1} height={64} />
        <SkeletonBlock flex={1} height={64} />
      </Row>
      <SkeletonBlock height={160} />
      <SkeletonBlock height={200} />
    </Skeleton>
  );
}
