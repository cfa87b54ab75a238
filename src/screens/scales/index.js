import { ROUTES } from '../../constants/routes';
import { ScalePricesScreen } from './ScalePricesScreen';
import { ScalesScreen } from './ScalesScreen';
import { UnmatchedTicketsScreen } from './UnmatchedTicketsScreen';

export const scaleScreens = {
  owner: {
    [ROUTES.SCALES]: ScalesScreen,
    [ROUTES.SCALE_PRICES]: ScalePricesScreen,
    [ROUTES.UNMATCHED_TICKETS]: UnmatchedTicketsScreen,
  },
};
