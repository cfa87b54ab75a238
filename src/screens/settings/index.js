import { ROUTES } from '../../constants/routes';
import { BusinessScreen } from './BusinessScreen';
import { PasswordScreen } from './PasswordScreen';
import { SettingsScreen } from './SettingsScreen';
import { StoreListScreen } from './StoreListScreen';
import { TaxesScreen } from './TaxesScreen';

export const settingsScreens = {
  member: {
    [ROUTES.SETTINGS]: SettingsScreen,
    [ROUTES.PASSWORD]: PasswordScreen,
  },
  owner: {
    [ROUTES.BUSINESS]: BusinessScreen,
    [ROUTES.STORES]: StoreListScreen,
    [ROUTES.TAXES]: TaxesScreen,
  },
};
