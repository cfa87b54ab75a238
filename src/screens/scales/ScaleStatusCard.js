import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Receipt2Icon, TagIcon, Wallet3Icon } from '../../assets/icons';
import { ListCard, ListRow, Notice } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useDisclosure } from '../../hooks';
import { PaymentPointSheet } from './PaymentPointSheet';

export function ScaleStatusCard({ store, overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paymentPointSheet = useDisclosure();
  const { heldCount, paymentPoint, priceDifferenceCount, unmatchedCount } =
    overview;

  return (
    <>
      {heldCount > 0 && (
        <Notice
          message={t('scales.heldNotice', { count: heldCount })}
          onPress={paymentPointSheet.open}
        />
      )}
      <ListCard>
        <ListRow
          icon={Receipt2Icon}
          tone={unmatchedCount > 0 ? 'warning' : 'success'}
          title={t('scales.unmatchedTickets')}
          subtitle={t('scales.unmatchedCount', { count: unmatchedCount })}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.UNMATCHED_TICKETS)}
        />
        <ListRow
          icon={TagIcon}
          tone={priceDifferenceCount > 0 ? 'warning' : 'success'}
          title={t('scales.scalePrices')}
          subtitle={t('scales.differenceCount', {
            count: priceDifferenceCount,
          })}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.SCALE_PRICES)}
        />
        <ListRow
          icon={Wallet3Icon}
          tone="indigo"
          title={t('scales.paymentPoint')}
          subtitle={t(`scales.paymentPoints.${paymentPoint ?? 'undecided'}`)}
          hasChevron
          onPress={paymentPointSheet.open}
        />
      </ListCard>
      {paymentPointSheet.isOpen && (
        <PaymentPointSheet
          store={{ ...store, paymentPoint }}
          onClose={paymentPointSheet.close}
        />
      )}
    </>
  );
}
