import { useTranslation } from 'react-i18next';

import {
  ClockIcon,
  CloudCrossIcon,
  TagIcon,
  Wallet3Icon,
  WeightMeterIcon,
} from '../../assets/icons';
import { ListRow } from '../../components';
import { useFormatter } from '../../hooks';
import { sumEntryTotals } from '../../models/review/rejectedSales';
import { getFirstName, joinDetails } from '../../utils/text';

const ICONS = {
  rejectedEntry: CloudCrossIcon,
  priceDifference: TagIcon,
  totalMismatch: WeightMeterIcon,
  lateSale: Wallet3Icon,
  clockOffset: ClockIcon,
};

export function ReviewItemRow({ reviewItem, onPress }) {
  const { title, details } = useReviewItemText(reviewItem);
  return (
    <ListRow
      icon={ICONS[reviewItem.kind]}
      tone={reviewItem.kind === 'rejectedEntry' ? 'danger' : 'warning'}
      title={title}
      subtitle={`${details}\n${reviewItem.message}`}
      hasChevron
      onPress={onPress}
    />
  );
}

export function useReviewItemText({ kind, entry, memberName, at }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatter();
  return {
    title: entry
      ? t(`review.entryTitles.${entry.type}`)
      : t(`review.titles.${kind}`),
    details: joinDetails(
      formatRecentTime(at),
      memberName && getFirstName(memberName),
      entry?.type === 'sale' && formatMoney(sumEntryTotals([entry])),
    ),
  };
}
