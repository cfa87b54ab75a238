import { ROUTES } from '../../constants/routes';
import { BulkPricesScreen } from './BulkPricesScreen';
import { PriceChangeScreen } from './PriceChangeScreen';

export const priceScreens = {
  owner: {
    [ROUTES.BULK_PRICES]: BulkPricesScreen,
    [ROUTES.PRICE_CHANGE]: PriceChangeScreen,
  },
};
