import { CardIcon, MoneyIcon } from '../../assets/icons';

export const SALE_METHODS = {
  cash: { icon: MoneyIcon, tone: 'success' },
  card: { icon: CardIcon, tone: 'blue' },
};
