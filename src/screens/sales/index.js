import { ROUTES } from '../../constants/routes';
import { SaleDetailScreen } from './SaleDetailScreen';

export const saleScreens = {
  member: { [ROUTES.SALE_DETAIL]: SaleDetailScreen },
};
