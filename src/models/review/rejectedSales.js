import { SYNC_BATCH_SIZE } from '../../constants/limits';
import { sumMoney } from '../../utils/money';

export function sumEntryTotals(entries) {
  return sumMoney(
    entries.flatMap(entry => entry.lines.map(line => line.lineTotal)),
  );
}

/** Returns up to one batch of the sales with the author and message of `reviewItem`, a sale. */
export function findSimilarSales(reviewItem, reviewItems) {
  if (reviewItem.entry?.type !== 'sale') {
    return [];
  }
  return reviewItems
    .filter(
      ({ entry, memberId, message }) =>
        entry?.type === 'sale' &&
        memberId === reviewItem.memberId &&
        message === reviewItem.message,
    )
    .slice(0, SYNC_BATCH_SIZE);
}
