import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { WeightMeterIcon } from '../../assets/icons';
import { Badge, ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useFormatter } from '../../hooks';
import { getFirstName, joinDetails } from '../../utils/text';
import { SALE_METHODS } from './saleMethods';

const SCALE_APPEARANCE = { icon: WeightMeterIcon, tone: 'indigo' };
const MAX_NAMED_ITEM_COUNT = 2;

/** `storeName` is for a list that mixes stores. */
export function SaleRow({ sale, showsTicketNumber = false, storeName }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatter();
  const navigation = useNavigation();
  const isFromScale = sale.source === 'scale';
  const { icon, tone } = isFromScale
    ? SCALE_APPEARANCE
    : SALE_METHODS[sale.method];
  const isVoided = sale.status === 'voided';

  return (
    <ListRow
      icon={icon}
      tone={isVoided ? 'muted' : tone}
      title={summarizeLines(sale.lines)}
      subtitle={joinDetails(
        formatTime(sale.at),
        isFromScale
          ? (sale.terminalRef ?? t('sales.scale'))
          : getFirstName(sale.memberName),
        t(`sales.methods.${sale.method}`),
        storeName,
      )}
      value={formatMoney(sale.total)}
      valueCaption={showsTicketNumber && `#${sale.ticketNumber}`}
      isValueStruck={isVoided}
      badge={isVoided && <Badge title={t('sales.voided')} tone="danger" />}
      onPress={() => navigation.push(ROUTES.SALE_DETAIL, { saleId: sale.id })}
    />
  );
}

/** Returns the first item names and the number of others, as in "Mince, Ribeye +1". */
export function summarizeLines(lines) {
  const names = [...new Set(lines.map(line => line.name))];
  const otherCount = names.length - MAX_NAMED_ITEM_COUNT;
  return (
    names.slice(0, MAX_NAMED_ITEM_COUNT).join(', ') +
    (otherCount > 0 ? ` +${otherCount}` : '')
  );
}
