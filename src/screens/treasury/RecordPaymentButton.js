import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { ROUTES } from '../../constants/routes';

export function RecordPaymentButton({ direction, partyId, docId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      title={t(`treasury.directions.${direction}.record`)}
      requiresConnection
      onPress={() =>
        navigation.push(ROUTES.TREASURY_PAYMENT_FORM, {
          direction,
          partyId,
          docId,
        })
      }
    />
  );
}
