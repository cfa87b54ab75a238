import { useTranslation } from 'react-i18next';

import { ListCard, ValueRow } from '../../components';
import { useFormatter } from '../../hooks';
import { subtractMoney } from '../../utils/money';

export function CashBreakdown({ session }) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter();
  const isClosed = session.status === 'closed';

  return (
    <ListCard>
      <ValueRow
        label={t('cash.openingFloat')}
        value={formatMoney(session.openingFloat)}
      />
      <ValueRow
        label={t('cash.cashSales')}
        value={formatSignedMoney(session.salesTotal)}
      />
      <ValueRow
        label={t('cash.cashCollections')}
        value={formatSignedMoney(session.collectionTotal)}
      />
      <ValueRow
        label={t('cash.supplierPayments')}
        value={formatSignedMoney(
          subtractMoney(0, session.supplierPaymentTotal),
        )}
      />
      <ValueRow
        label={t('cash.cashInAndOut')}
        value={formatSignedMoney(session.movementTotal)}
      />
      {isClosed && (
        <ValueRow
          label={t('cash.expected')}
          value={formatMoney(session.expected)}
        />
      )}
      {isClosed && (
        <ValueRow
          label={t('cash.counted')}
          value={formatMoney(session.counted)}
        />
      )}
    </ListCard>
  );
}
