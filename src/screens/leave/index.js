import { ROUTES } from '../../constants/routes';
import { LeaveFormScreen } from './LeaveFormScreen';
import { LeaveRequestsScreen } from './LeaveRequestsScreen';
import { TeamCalendarScreen } from './TeamCalendarScreen';

export const leaveScreens = {
  member: { [ROUTES.LEAVE_FORM]: LeaveFormScreen },
  owner: {
    [ROUTES.LEAVE_REQUESTS]: LeaveRequestsScreen,
    [ROUTES.TEAM_CALENDAR]: TeamCalendarScreen,
  },
};
