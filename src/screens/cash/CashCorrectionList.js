import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader, ValueRow } from '../../components';
import { useFormatter } from '../../hooks';
import { createDocumentOpener } from './createDocumentOpener';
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
        {session.corrections.map(({ id, kind, amount, refId, at }) => (
          <ListRow
            key={id}
            title={t(`cash.corrections.${kind}`)}
            subtitle={formatDateTime(at)}
            value={formatSignedMoney(amount)}
            onPress={createDocumentOpener(navigation, { kind, refId })}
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
