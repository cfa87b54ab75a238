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

const APPEARANCES = {
  rejectedEntry: { icon: CloudCrossIcon, tone: 'danger' },
  priceDifference: { icon: TagIcon, tone: 'warning' },
  totalMismatch: { icon: WeightMeterIcon, tone: 'indigo' },
  lateSale: { icon: Wallet3Icon, tone: 'success' },
  clockOffset: { icon: ClockIcon, tone: 'blue' },
};

export function ReviewItemRow({ reviewItem, onPress }) {
  const { title, details } = useReviewItemText(reviewItem);
  return (
    <ListRow
      {...APPEARANCES[reviewItem.kind]}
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
