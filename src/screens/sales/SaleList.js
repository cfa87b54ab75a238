import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Badge,
  Card,
  Column,
  FigureText,
  ListSkeleton,
  PagedList,
  Row,
} from '../../components';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { SaleRow } from './SaleRow';

/** The sales that match `params`, by day, under their total. */
export const SaleList = observer(function SaleList({
  params,
  header,
  emptyState,
}) {
  const { formatDayHeading } = useFormatter();
  const { profile, sales } = useAppStore();
  const list = useQuery(sales.list, params, { keepsPreviousResult: true });
  const summary = useQuery(sales.summary, params, {
    keepsPreviousResult: true,
  });
  const showsStore = params.storeId === null && profile.stores.length > 1;
  const hasSales = list.data?.results.length > 0;

  return (
    <PagedList
      result={{
        ...list,
        error: list.error ?? summary.error,
        load: () => Promise.all([list.load(), summary.load()]),
      }}
      header={
        <>
          {header}
          {hasSales && summary.data && <SummaryCard summary={summary.data} />}
        </>
      }
      skeleton={<ListSkeleton headerHeight={82} />}
      emptyState={emptyState}
      getSectionTitle={sale => formatDayHeading(sale.at)}
      renderRow={sale => (
        <SaleRow
          sale={sale}
          showsTicketNumber
          storeName={showsStore && profile.getStoreName(sale.storeId)}
        />
      )}
    />
  );
});

function SummaryCard({ summary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const total = formatMoney(summary.salesTotal);
  const ticketCount = t('sales.ticketCount', { count: summary.ticketCount });

  return (
    <Card
      accessible
      role="group"
      aria-label={`${t('common.total')}: ${total}, ${ticketCount}`}
    >
      <Row>
        <Column flex={1}>
          <AppText variant="caption" color="muted">
            {t('common.total')}
          </AppText>
          <FigureText variant="figure">{total}</FigureText>
        </Column>
        <Badge title={ticketCount} />
      </Row>
    </Card>
  );
}
