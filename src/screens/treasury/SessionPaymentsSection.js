import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ListCard, RefreshErrorNotice, SectionHeader } from '../../components';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { subtractMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { PaymentRow } from './PaymentRow';

/** The collections and supplier payments of a cash session. It renders nothing without any. */
export const SessionPaymentsSection = observer(function SessionPaymentsSection({
  cashSessionId,
}) {
  const { t } = useTranslation();
  const { formatSignedMoney, formatTime } = useFormatter();
  const { treasury } = useAppStore();
  const result = useQuery(treasury.allPayments, { cashSessionId });

  if (!result.data?.length) {
    return <RefreshErrorNotice result={result} />;
  }
  return (
    <>
      <SectionHeader title={t('treasury.sessionPayments')} />
      <ListCard>
        {result.data.map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            showsParty
            subtitle={joinDetails(
              formatTime(payment.createdAt),
              t(`treasury.directions.${payment.direction}.name`),
            )}
            value={formatSignedMoney(
              payment.direction === 'collection'
                ? payment.amount
                : subtractMoney(0, payment.amount),
            )}
          />
        ))}
      </ListCard>
    </>
  );
});
