import { ROUTES } from '../../constants/routes';
import { ExportsScreen } from './ExportsScreen';
import { ReportsScreen } from './ReportsScreen';
import { ReportTableScreen } from './ReportTableScreen';

export const reportScreens = {
  owner: {
    [ROUTES.REPORTS]: ReportsScreen,
    [ROUTES.REPORT_TABLE]: ReportTableScreen,
    [ROUTES.EXPORTS]: ExportsScreen,
  },
};
