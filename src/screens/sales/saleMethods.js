import { CardIcon, MoneyIcon, Profile2UserIcon } from '../../assets/icons';

export const SALE_METHODS = {
  cash: { icon: MoneyIcon, tone: 'success' },
  card: { icon: CardIcon, tone: 'blue' },
  account: { icon: Profile2UserIcon, tone: 'warning' },
};
