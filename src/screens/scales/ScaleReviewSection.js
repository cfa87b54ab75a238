import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Wallet3Icon } from '../../assets/icons';
import {
  ListCard,
  ListRow,
  RefreshErrorNotice,
  SectionHeader,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDisclosure, useQuery } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { PaymentPointSheet } from './PaymentPointSheet';
import { ResolvePluFlow } from './ResolvePluFlow';
import { UnmatchedPluRow } from './UnmatchedPluRow';

const MAX_GROUP_COUNT = 5;

/** The scales' part of Review: unknown PLUs, and stores whose tickets await a payment point. */
export const ScaleReviewSection = observer(function ScaleReviewSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scales } = useAppStore();
  const storeResult = useQuery(scales.heldStores);
  const groupResult = useQuery(scales.unmatchedPlus);
  const paymentPointSheet = useDisclosure();
  const flow = useDisclosure();
  const stores = storeResult.data ?? [];
  const groups = groupResult.data?.results ?? [];

  return (
    <>
      <RefreshErrorNotice
        result={groupResult.error ? groupResult : storeResult}
      />
      {stores.length + groups.length > 0 && (
        <>
          <SectionHeader
            title={t('scales.reviewTitle')}
            actionTitle={t('common.seeAll')}
            onAction={
              groups.length > MAX_GROUP_COUNT
                ? () => navigation.navigate(ROUTES.UNMATCHED_TICKETS)
                : undefined
            }
          />
          <ListCard>
            {stores.map(store => (
              <ListRow
                key={store.id}
                icon={Wallet3Icon}
                tone="warning"
                title={t('scales.paymentPointQuestion')}
                subtitle={joinDetails(
                  store.name,
                  t('scales.unmatchedCount', { count: store.ticketCount }),
                )}
                hasChevron
                onPress={() => paymentPointSheet.openWith(store)}
              />
            ))}
            {groups.slice(0, MAX_GROUP_COUNT).map(group => (
              <UnmatchedPluRow
                key={group.plu}
                group={group}
                onPress={flow.openWith}
              />
            ))}
          </ListCard>
        </>
      )}
      {paymentPointSheet.isOpen && (
        <PaymentPointSheet
          store={paymentPointSheet.value}
          onClose={paymentPointSheet.close}
        />
      )}
      {flow.isOpen && (
        <ResolvePluFlow initialGroup={flow.value} onClose={flow.close} />
      )}
    </>
  );
});
