import { useTranslation } from 'react-i18next';

import {
  AppText,
  Badge,
  Card,
  Column,
  Divider,
  IconTile,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  ValueRow,
} from '../../../components';
import { useFormatter } from '../../../hooks';
import { calculateShortfall } from '../../../utils/stock';
import { getFirstName } from '../../../utils/text';
import { useStockText } from '../useStockText';
import { describeTransfer } from './describeTransfer';

const INSTANT_KEYS = ['at', 'sentAt', 'receivedAt', 'cancelledAt'];

/** `storeNames` is `{ origin, destination }`. */
export function TransferDetails({ transfer, storeNames }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatter();
  const { state, icon, tone } = describeTransfer(transfer);

  return (
    <>
      <Card role="group" aria-label={t('transfers.transfer')} gap="md">
        <Row>
          <IconTile icon={icon} tone={tone} size={52} />
          <Column flex={1} gap="xs" align="flex-start">
            <AppText variant="heading">{`${storeNames.origin} → ${storeNames.destination}`}</AppText>
            <Badge title={t(`transfers.statuses.${state}`)} tone={tone} />
          </Column>
        </Row>
        <AppText>
          {t(`transfers.stateHelp.${state}`, {
            ...storeNames,
            value: formatMoney(transfer.shortfallValue),
          })}
        </AppText>
        <Divider />
        <Column>
          {INSTANT_KEYS.filter(key => transfer[key]).map(key => (
            <ValueRow
              key={key}
              variant="note"
              label={t(`transfers.instants.${key}`, {
                name: getFirstName(transfer.createdByName),
              })}
              value={formatDateTime(transfer[key])}
            />
          ))}
          {transfer.cancelReason !== null && (
            <ValueRow
              variant="note"
              label={t('common.reason')}
              value={transfer.cancelReason}
            />
          )}
        </Column>
      </Card>
      <SectionHeader
        title={t('common.itemCount', { count: transfer.lines.length })}
      />
      <ListCard>
        {transfer.lines.map(line => (
          <TransferLineRow key={line.itemId} line={line} />
        ))}
      </ListCard>
    </>
  );
}

function TransferLineRow({ line }) {
  const { t } = useTranslation();
  const { formatDelta, formatStock } = useStockText();
  const quantity = line.receivedQuantity ?? line.quantity;
  const shortfall = calculateShortfall(line.quantity, quantity);

  return (
    <ListRow
      title={line.name}
      subtitle={
        shortfall &&
        t('transfers.sentQuantity', {
          quantity: formatStock(line.quantity, line.unit),
        })
      }
      value={formatStock(quantity, line.unit)}
      badge={
        shortfall && (
          <Badge
            title={formatDelta(`-${shortfall}`, line.unit)}
            tone="warning"
          />
        )
      }
    />
  );
}
