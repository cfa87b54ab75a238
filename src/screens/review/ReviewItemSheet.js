import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  Column,
  ConfirmSheet,
  DividedList,
  LinkButton,
  Notice,
  Row,
  showToast,
  ValueRow,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAction,
  useAppStore,
  useDisclosure,
  useFormatter,
} from '../../hooks';
import { sumEntryTotals } from '../../models/review/rejectedSales';
import { SaleLineRow } from '../sales/SaleLineRow';
import { AcceptSalesSheet } from './AcceptSalesSheet';
import { useReviewItemText } from './ReviewItemRow';

export function ReviewItemSheet({ reviewItem, similarSales, onClose }) {
  const { id, kind, message, entry, memberId, saleId, cashSessionId } =
    reviewItem;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { review } = useAppStore();
  const { title, details } = useReviewItemText(reviewItem);
  const discardSheet = useDisclosure();
  const similarSheet = useDisclosure();
  const isRejection = kind === 'rejectedEntry';

  const acceptance = useAction(async () => {
    await review.acceptItem(id);
    showToast(isRejection ? t('review.accepted') : t('review.acknowledged'));
    onClose();
  });

  async function discardEntry() {
    await review.discardItem(id);
    showToast(t('review.discarded'));
    onClose();
  }

  function openRoute(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  const footer = (
    <Row align="stretch">
      {isRejection && (
        <Button
          title={t('common.discard')}
          variant="dangerSecondary"
          flex={1}
          requiresConnection
          onPress={discardSheet.open}
        />
      )}
      {saleId && (
        <Button
          title={t('review.openSale')}
          variant="secondary"
          flex={1}
          onPress={() => openRoute(ROUTES.SALE_DETAIL, { saleId })}
        />
      )}
      {cashSessionId && (
        <Button
          title={t('review.openSession')}
          variant="secondary"
          flex={1}
          onPress={() => openRoute(ROUTES.CASH_SESSION, { cashSessionId })}
        />
      )}
      {(!isRejection || entry) && (
        <Button
          title={isRejection ? t('review.accept') : t('review.acknowledge')}
          flex={1.2}
          isBusy={acceptance.isRunning}
          requiresConnection
          onPress={acceptance.run}
        />
      )}
    </Row>
  );

  return (
    <>
      <BottomSheet
        title={title}
        subtitle={details}
        footer={footer}
        onClose={onClose}
      >
        <Notice tone={isRejection ? 'danger' : 'warning'} message={message} />
        {entry?.type === 'sale' && <RejectedSaleLines entry={entry} />}
        {entry && (
          <AppText color="muted">
            {t(`review.acceptanceEffects.${entry.type}`)}
          </AppText>
        )}
        {!isRejection && (
          <AppText color="muted">{t('review.acknowledgeEffect')}</AppText>
        )}
        {entry && entry.type !== 'sale' && (
          <LinkButton
            title={t('review.openTimeLog')}
            onPress={() => openRoute(ROUTES.EMPLOYEE_DETAIL, { memberId })}
          />
        )}
        {similarSales.length > 1 && (
          <LinkButton
            title={t('review.acceptSimilar', { count: similarSales.length })}
            onPress={() => similarSheet.openWith(similarSales)}
          />
        )}
      </BottomSheet>
      {similarSheet.isOpen && (
        <AcceptSalesSheet
          reviewItems={similarSheet.value}
          onAccepted={onClose}
          onClose={similarSheet.close}
        />
      )}
      {discardSheet.isOpen && (
        <ConfirmSheet
          title={t('review.discardTitle')}
          message={t('review.discardMessage', { title, details })}
          confirmTitle={t('common.discard')}
          onConfirm={discardEntry}
          onClose={discardSheet.close}
        />
      )}
    </>
  );
}

function RejectedSaleLines({ entry }) {
  const { lines, method } = entry;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Column>
      <DividedList>
        {lines.map((line, index) => (
          <SaleLineRow
            key={index}
            line={{ ...line, name: line.name ?? t('review.unknownItem') }}
          />
        ))}
        <ValueRow
          label={`${t('common.total')} · ${t(`sales.methods.${method}`)}`}
          value={formatMoney(sumEntryTotals([entry]))}
        />
      </DividedList>
    </Column>
  );
}
