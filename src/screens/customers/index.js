import { ROUTES } from '../../constants/routes';
import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerListScreen } from './CustomerListScreen';
import { CustomerStatementScreen } from './CustomerStatementScreen';

export const customerScreens = {
  owner: {
    [ROUTES.CUSTOMERS]: CustomerListScreen,
    [ROUTES.CUSTOMER_DETAIL]: CustomerDetailScreen,
    [ROUTES.CUSTOMER_FORM]: CustomerFormScreen,
    [ROUTES.CUSTOMER_STATEMENT]: CustomerStatementScreen,
  },
};
