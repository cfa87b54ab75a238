import { parseDecimal } from '../../utils/decimalInput';
import {
  getSign,
  roundMoney,
  subtractMoney,
  sumMoney,
} from '../../utils/money';

/** Previews the server's default: `amount` settles `documents`, which are oldest first. */
export function allocateOldestFirst(amount, documents) {
  const allocations = [];
  let remainder = roundMoney(amount);
  for (const entry of documents) {
    if (getSign(remainder) <= 0) {
      break;
    }
    const nextRemainder = subtractMoney(remainder, entry.outstanding);
    const isSettled = getSign(nextRemainder) >= 0;
    allocations.push({
      ...entry,
      amount: isSettled ? entry.outstanding : remainder,
      isSettled,
    });
    remainder = nextRemainder;
  }
  return allocations;
}

/** Converts the amounts typed for `documents` into allocations. Blank and zero ones are omitted. */
export function parseAllocations(textsByDocId, documents) {
  return documents
    .map(({ docId }) => ({
      docId,
      amount: parseDecimal(textsByDocId?.[docId] ?? ''),
    }))
    .filter(({ amount }) => amount !== null && getSign(amount) !== 0);
}

export function calculateRemainder(amount, allocations) {
  return subtractMoney(
    amount,
    sumMoney(allocations.map(allocation => allocation.amount)),
  );
}
