import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ExportCurveIcon } from '../../assets/icons';
import {
  Button,
  ListCard,
  ListSkeleton,
  Notice,
  QueryView,
  Row,
  ScreenContainer,
  ScrollContent,
  ValueRow,
} from '../../components';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
  useShareView,
} from '../../hooks';
import { SaleApprovalCard } from './SaleApprovalCard';
import { TicketCard } from './TicketCard';
import { VoidSaleSheet } from './VoidSaleSheet';

export const SaleDetailScreen = observer(function SaleDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatter();
  const { profile, sales } = useAppStore();
  const result = useQuery(sales.detail, route.params.saleId);
  const sale = result.data;
  const { viewRef, share, isSharing } = useShareView(
    `ticket-${sale?.ticketNumber}`,
  );
  const voidSheet = useDisclosure();

  const footer = sale && (
    <Row align="stretch">
      {profile.isOwner && sale.status === 'completed' && (
        <Button
          title={t('sales.voidSale')}
          variant="dangerSecondary"
          flex={1}
          requiresConnection
          onPress={voidSheet.open}
        />
      )}
      <Button
        title={t('common.share')}
        icon={ExportCurveIcon}
        variant="secondary"
        flex={1}
        isBusy={isSharing}
        onPress={share}
      />
    </Row>
  );

  return (
    <ScreenContainer title={t('sales.sale')} footer={footer}>
      <ScrollContent onRefresh={result.load}>
        <QueryView
          result={result}
          skeleton={<ListSkeleton headerHeight={96} rowCount={3} />}
        >
          {() => (
            <>
              {sale.status === 'voided' && (
                <Notice
                  tone="danger"
                  message={t('sales.voidedOn', {
                    date: formatDateTime(sale.voidedAt),
                    reason: sale.voidReason,
                  })}
                />
              )}
              <TicketCard ref={viewRef} sale={sale} />
              {sale.approvedBy && (
                <SaleApprovalCard memberId={sale.approvedBy} />
              )}
              {sale.grossProfit !== undefined &&
                sale.status === 'completed' && (
                  <ListCard>
                    <ValueRow
                      label={t('sales.grossProfit')}
                      value={formatMoney(sale.grossProfit)}
                    />
                  </ListCard>
                )}
            </>
          )}
        </QueryView>
      </ScrollContent>
      {voidSheet.isOpen && (
        <VoidSaleSheet sale={sale} onClose={voidSheet.close} />
      )}
    </ScreenContainer>
  );
});
