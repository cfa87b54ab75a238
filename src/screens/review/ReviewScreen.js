import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { TickCircleIcon } from '../../assets/icons';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  PagedList,
  ScreenContainer,
} from '../../components';
import { MAX_PAGE_SIZE } from '../../constants/limits';
import { useAppStore, useDisclosure, useQuery } from '../../hooks';
import { findSimilarSales } from '../../models/review/rejectedSales';
import { PendingLeaveSection } from '../leave/PendingLeaveSection';
import { OverdueInvoicesSection } from '../purchasing/invoices/OverdueInvoicesSection';
import { ScaleReviewSection } from '../scales/ScaleReviewSection';
import { FlaggedEntriesSection } from '../time-entries/FlaggedEntriesSection';
import { ReviewItemRow } from './ReviewItemRow';
import { ReviewItemSheet } from './ReviewItemSheet';

export const ReviewScreen = observer(function ReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { changes, review } = useAppStore();
  const result = useQuery(review.list, { limit: MAX_PAGE_SIZE });
  const overview = useQuery(review.overview);
  const itemSheet = useDisclosure();
  const acknowledgeSheet = useDisclosure();
  const reviewItems = result.data?.results ?? [];
  const findingIds = reviewItems
    .filter(({ kind }) => kind !== 'rejectedEntry')
    .map(({ id }) => id);

  function loadAllSections() {
    changes.markAllChanged();
    return result.load();
  }

  return (
    <ScreenContainer
      title={t('settings.menu.review')}
      footer={
        findingIds.length > 1 && (
          <Button
            title={t('review.acknowledgeAll', { count: findingIds.length })}
            variant="secondary"
            requiresConnection
            onPress={() => acknowledgeSheet.openWith(findingIds)}
          />
        )
      }
    >
      <PagedList
        result={{ ...result, load: loadAllSections }}
        header={
          // Until the list has loaded, its skeleton or error stands for the whole screen.
          result.data && (
            <>
              <PendingLeaveSection />
              <FlaggedEntriesSection />
              <ScaleReviewSection />
              <OverdueInvoicesSection />
            </>
          )
        }
        getSectionTitle={() => t('review.salesAndEntries')}
        renderRow={reviewItem => (
          <ReviewItemRow
            reviewItem={reviewItem}
            onPress={() => itemSheet.openWith(reviewItem)}
          />
        )}
        emptyState={
          overview.data?.reviewCount === 0 && (
            <EmptyState
              icon={TickCircleIcon}
              tone="success"
              title={t('review.nothingToReview')}
              message={t('review.nothingToReviewHelp')}
            >
              <Button
                title={t('common.done')}
                variant="secondary"
                onPress={navigation.goBack}
              />
            </EmptyState>
          )
        }
      />
      {itemSheet.isOpen && (
        <ReviewItemSheet
          reviewItem={itemSheet.value}
          similarSales={findSimilarSales(itemSheet.value, reviewItems)}
          onClose={itemSheet.close}
        />
      )}
      {acknowledgeSheet.isOpen && (
        <ConfirmSheet
          title={t('review.acknowledgeAll', {
            count: acknowledgeSheet.value.length,
          })}
          message={t('review.acknowledgeAllMessage')}
          confirmTitle={t('review.acknowledge')}
          variant="primary"
          onConfirm={() => review.acknowledgeItems(acknowledgeSheet.value)}
          onClose={acknowledgeSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
