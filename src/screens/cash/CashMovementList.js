import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  MoneyReciveIcon,
  MoneySendIcon,
  Receipt21Icon,
} from '../../assets/icons';
import { ListCard, ListRow, SectionHeader } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useFormatter } from '../../hooks';
import { getSign } from '../../utils/money';
import { getFirstName, joinDetails } from '../../utils/text';
import { createDocumentOpener } from './createDocumentOpener';

export function CashMovementList({ session }) {
  const { t } = useTranslation();
  const { formatSignedMoney, formatTime } = useFormatter();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('cash.movements')} />
      <ListCard>
        {session.movements.map(
          ({ id, amount, reason, kind, refId, memberName, at }) => (
            <ListRow
              key={id}
              icon={getSign(amount) > 0 ? MoneyReciveIcon : MoneySendIcon}
              tone={getSign(amount) > 0 ? 'success' : 'danger'}
              title={t(`cash.movementTitles.${kind}`, { reason })}
              subtitle={joinDetails(formatTime(at), getFirstName(memberName))}
              value={formatSignedMoney(amount)}
              onPress={createDocumentOpener(navigation, { kind, refId })}
            />
          ),
        )}
        <ListRow
          icon={Receipt21Icon}
          title={t('cash.sessionSales')}
          hasChevron
          onPress={() =>
            navigation.push(ROUTES.CASH_SESSION_SALES, {
              cashSessionId: session.id,
            })
          }
        />
      </ListCard>
    </>
  );
}
