import { ROUTES } from '../../constants/routes';
import { CashHistoryScreen } from './CashHistoryScreen';
import { CashScreen } from './CashScreen';
import { CashSessionSalesScreen } from './CashSessionSalesScreen';
import { CashSessionScreen } from './CashSessionScreen';
import { UncoveredSalesScreen } from './UncoveredSalesScreen';

export const cashScreens = {
  owner: {
    [ROUTES.CASH]: CashScreen,
    [ROUTES.CASH_HISTORY]: CashHistoryScreen,
    [ROUTES.CASH_SESSION]: CashSessionScreen,
    [ROUTES.CASH_SESSION_SALES]: CashSessionSalesScreen,
    [ROUTES.UNCOVERED_SALES]: UncoveredSalesScreen,
  },
};
