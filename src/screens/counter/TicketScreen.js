import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  CloudChangeIcon,
  ExportCurveIcon,
  TickCircleIcon,
} from '../../assets/icons';
import {
  AppText,
  Button,
  Column,
  Icon,
  Notice,
  Row,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { useAppStore, useFormatter, useShareView } from '../../hooks';
import { subtractMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { TicketCard } from '../sales/TicketCard';

export const TicketScreen = observer(function TicketScreen({
  navigation,
  route,
}) {
  const { sale, cashReceived } = route.params;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { queue, sync } = useAppStore();
  const ticketNumber =
    sale.ticketNumber ?? sync.ticketNumbersByClientId.get(sale.clientId);
  const queueEntry = queue.findEntry(sale.clientId);
  const { viewRef, share, isSharing } = useShareView(
    `ticket-${ticketNumber ?? sale.reference}`,
  );

  return (
    <ScreenContainer
      title={t('counter.ticket')}
      footer={
        <Row align="stretch">
          <Button
            title={t('common.share')}
            icon={ExportCurveIcon}
            variant="secondary"
            flex={1}
            isBusy={isSharing}
            onPress={share}
          />
          <Button
            title={t('counter.newSale')}
            flex={1.4}
            onPress={navigation.goBack}
          />
        </Row>
      }
    >
      <ScrollContent>
        <Column align="center" gap="xs">
          <Icon
            icon={TickCircleIcon}
            color="successFill"
            size={60}
            variant="Bold"
          />
          <AppText role="heading" variant="figure" align="center">
            {cashReceived
              ? `${t('counter.change')} ${formatMoney(subtractMoney(cashReceived, sale.total))}`
              : t('counter.saleCompleted')}
          </AppText>
          <AppText variant="caption" color="muted" align="center">
            {joinDetails(
              t(`sales.paidWith.${sale.method}`),
              cashReceived &&
                t('counter.received', { amount: formatMoney(cashReceived) }),
            )}
          </AppText>
        </Column>
        {queueEntry?.rejection && (
          <Notice
            tone="danger"
            message={`${queueEntry.rejection.message} ${t('offline.ownerWillDecide')}`}
          />
        )}
        {queueEntry && !queueEntry.rejection && (
          <Notice icon={CloudChangeIcon} message={t('offline.ticketWaiting')} />
        )}
        <TicketCard ref={viewRef} sale={{ ...sale, ticketNumber }} />
      </ScrollContent>
    </ScreenContainer>
  );
});
