import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Wallet3Icon } from '../../assets/icons';
import { Badge, ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useFormatter } from '../../hooks';
import { getFirstName, joinDetails } from '../../utils/text';
import { describeDifference } from './describeDifference';

/** A closed session with its counted cash and its difference after corrections. */
export function CashSessionRow({ session }) {
  const { t } = useTranslation();
  const { formatDayHeading, formatMoney, formatSignedMoney, formatTime } =
    useFormatter();
  const navigation = useNavigation();
  const { outcome, tone } = describeDifference(session.adjustedDifference);

  return (
    <ListRow
      icon={Wallet3Icon}
      title={formatDayHeading(session.openedAt)}
      subtitle={joinDetails(
        `${formatTime(session.openedAt)} – ${formatTime(session.closedAt)}`,
        getFirstName(session.closedByName),
        session.adjustedDifference !== session.difference && t('cash.adjusted'),
      )}
      value={formatMoney(session.counted)}
      badge={
        <Badge
          tone={tone}
          title={
            outcome === 'balanced'
              ? t('cash.outcomes.balanced')
              : formatSignedMoney(session.adjustedDifference)
          }
        />
      }
      onPress={() =>
        navigation.navigate(ROUTES.CASH_SESSION, { cashSessionId: session.id })
      }
    />
  );
}
