import { BankIcon, CardIcon, MoneyIcon } from '../../assets/icons';

export const PAYMENT_METHODS = {
  cash: { icon: MoneyIcon, tone: 'success' },
  card: { icon: CardIcon, tone: 'blue' },
  transfer: { icon: BankIcon, tone: 'indigo' },
};

export function buildMethodOptions(t) {
  return Object.keys(PAYMENT_METHODS).map(value => ({
    value,
    label: t(`treasury.methods.${value}`),
  }));
}
