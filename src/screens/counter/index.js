import { ROUTES } from '../../constants/routes';
import { PaymentScreen } from './PaymentScreen';
import { TicketScreen } from './TicketScreen';

export const counterScreens = {
  seller: {
    [ROUTES.PAYMENT]: PaymentScreen,
    [ROUTES.TICKET]: TicketScreen,
  },
};
