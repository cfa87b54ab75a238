import { ROUTES } from '../../constants/routes';
import { SaleDetailScreen } from './SaleDetailScreen';
import { SaleListScreen } from './SaleListScreen';

export const saleScreens = {
  member: { [ROUTES.SALE_DETAIL]: SaleDetailScreen },
  seller: { [ROUTES.MY_SALES]: SaleListScreen },
};
