import { ROUTES } from '../../constants/routes';
import { PaymentDetailScreen } from './PaymentDetailScreen';
import { PaymentFormScreen } from './PaymentFormScreen';
import { TreasuryScreen } from './TreasuryScreen';

export const treasuryScreens = {
  owner: {
    [ROUTES.TREASURY]: TreasuryScreen,
    [ROUTES.TREASURY_PAYMENT]: PaymentDetailScreen,
    [ROUTES.TREASURY_PAYMENT_FORM]: PaymentFormScreen,
  },
};
