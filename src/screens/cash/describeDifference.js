import { getSign } from '../../utils/money';

/** Returns the tone of a cash difference and its key in `cash.outcomes`. */
export function describeDifference(difference) {
  const sign = getSign(difference);
  if (sign === 0) {
    return { outcome: 'balanced', tone: 'success' };
  }
  return sign < 0
    ? { outcome: 'short', tone: 'danger' }
    : { outcome: 'over', tone: 'warning' };
}
