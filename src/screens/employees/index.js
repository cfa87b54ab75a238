import { ROUTES } from '../../constants/routes';
import { EmployeeDetailScreen } from './EmployeeDetailScreen';
import { EmployeeFormScreen } from './EmployeeFormScreen';
import { EmployeeListScreen } from './EmployeeListScreen';

export const employeeScreens = {
  owner: {
    [ROUTES.EMPLOYEES]: EmployeeListScreen,
    [ROUTES.EMPLOYEE_DETAIL]: EmployeeDetailScreen,
    [ROUTES.EMPLOYEE_FORM]: EmployeeFormScreen,
  },
};
