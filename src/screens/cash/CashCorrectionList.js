import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader, ValueRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useFormatter } from '../../hooks';
import { describeDifference } from './describeDifference';

/** What changed the expected cash after the closing, and the difference that results. */
export function CashCorrectionList({ session }) {
  const { t } = useTranslation();
  const { formatDateTime, formatSignedMoney } = useFormatter();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('cash.afterClosing')} />
      <ListCard>
        {session.corrections.map(({ id, kind, amount, saleId, at }) => (
          <ListRow
            key={id}
            title={t(`cash.corrections.${kind}`)}
            subtitle={formatDateTime(at)}
            value={formatSignedMoney(amount)}
            onPress={
              saleId
                ? () => navigation.push(ROUTES.SALE_DETAIL, { saleId })
                : undefined
            }
          />
        ))}
        <ValueRow
          label={t('cash.adjustedDifference')}
          value={formatSignedMoney(session.adjustedDifference)}
          valueColor={describeDifference(session.adjustedDifference).tone}
        />
      </ListCard>
    </>
  );
}
