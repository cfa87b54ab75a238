import { ROUTES } from '../../constants/routes';
import { MyTimeScreen } from './MyTimeScreen';
import { TimeEntryFormScreen } from './TimeEntryFormScreen';
import { TimeEntryScreen } from './TimeEntryScreen';
import { TimeHistoryScreen } from './TimeHistoryScreen';

export const timeEntryScreens = {
  member: {
    [ROUTES.TIME_HISTORY]: TimeHistoryScreen,
    [ROUTES.TIME_ENTRY]: TimeEntryScreen,
  },
  owner: {
    // An employee has this screen as a tab.
    [ROUTES.MY_TIME]: MyTimeScreen,
    [ROUTES.TIME_ENTRY_FORM]: TimeEntryFormScreen,
  },
};
