import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  DocumentTextIcon,
  InfoCircleIcon,
  Receipt21Icon,
} from '../../assets/icons';
import {
  Button,
  ExpandableListCard,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  Notice,
  QueryView,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
  ValueRow,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../hooks';
import { getSign } from '../../utils/money';
import { ReversePaymentSheet } from './ReversePaymentSheet';

export const PaymentDetailScreen = observer(function PaymentDetailScreen({
  route,
}) {
  const { t } = useTranslation();
  const { treasury } = useAppStore();
  const result = useQuery(treasury.payment, route.params.paymentId);
  const payment = result.data;
  const reverseSheet = useDisclosure();

  return (
    <ScreenContainer
      title={
        payment
          ? t(`treasury.directions.${payment.direction}.name`)
          : t('treasury.title')
      }
      footer={
        payment?.status === 'completed' && (
          <Button
            title={t(`treasury.directions.${payment.direction}.reverse`)}
            variant="dangerSecondary"
            requiresConnection
            onPress={reverseSheet.open}
          />
        )
      }
    >
      <ScrollContent onRefresh={result.load}>
        <QueryView
          result={result}
          skeleton={<ListSkeleton headerHeight={96} rowCount={3} />}
        >
          {() => <PaymentContent payment={payment} />}
        </QueryView>
      </ScrollContent>
      {reverseSheet.isOpen && (
        <ReversePaymentSheet payment={payment} onClose={reverseSheet.close} />
      )}
    </ScreenContainer>
  );
});

const PaymentContent = observer(function PaymentContent({ payment }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { profile } = useAppStore();
  const { direction, partyId } = payment;
  const isCollection = direction === 'collection';
  const isReversed = payment.status === 'reversed';

  const openParty = () =>
    isCollection
      ? navigation.push(ROUTES.CUSTOMER_DETAIL, { customerId: partyId })
      : navigation.push(ROUTES.SUPPLIER_DETAIL, { supplierId: partyId });
  const openDocument = docId =>
    isCollection
      ? navigation.push(ROUTES.SALE_DETAIL, { saleId: docId })
      : navigation.push(ROUTES.INVOICE, { invoiceId: docId });

  return (
    <>
      {isReversed && (
        <Notice
          tone="danger"
          message={t('treasury.reversedOn', {
            date: formatDateTime(payment.reversedAt),
            reason: payment.reversalReason,
          })}
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile name={payment.partyName} tone="indigo" />}
          title={payment.partyName}
          subtitle={t(`treasury.directions.${direction}.party`)}
          hasChevron
          onPress={openParty}
        />
        <ValueRow
          variant="total"
          label={t('common.amount')}
          value={formatMoney(payment.amount)}
        />
        <ValueRow label={t('common.date')} value={formatDate(payment.date)} />
        <ValueRow
          label={t('treasury.method')}
          value={t(`treasury.methods.${payment.method}`)}
        />
        {payment.method === 'cash' && (
          <ValueRow
            label={t('treasury.till')}
            value={
              profile.getStoreName(payment.storeId) ??
              t(`treasury.directions.${direction}.noTill`)
            }
          />
        )}
        {payment.note !== null && (
          <ValueRow label={t('treasury.note')} value={payment.note} />
        )}
      </ListCard>
      {payment.allocations.length > 0 && (
        <>
          <SectionHeader title={t('treasury.appliedTo')} />
          <ExpandableListCard
            rows={payment.allocations}
            renderRow={({ docId, number, amount }, index) => (
              <ListRow
                key={index}
                icon={isCollection ? Receipt21Icon : DocumentTextIcon}
                title={t(`treasury.directions.${direction}.document`, {
                  number,
                })}
                value={formatMoney(amount)}
                isValueStruck={isReversed}
                hasChevron
                onPress={() => openDocument(docId)}
              />
            )}
          />
        </>
      )}
      {getSign(payment.unallocated) > 0 && (
        <Notice
          tone="success"
          icon={InfoCircleIcon}
          message={t('treasury.excessIsCredit', {
            amount: formatMoney(payment.unallocated),
          })}
        />
      )}
    </>
  );
});
