import { ROUTES } from '../../constants/routes';
import { ImportListScreen } from './ImportListScreen';
import { ImportMappingScreen } from './ImportMappingScreen';
import { ImportScreen } from './ImportScreen';

export const importScreens = {
  owner: {
    [ROUTES.IMPORTS]: ImportListScreen,
    [ROUTES.IMPORT]: ImportScreen,
    [ROUTES.IMPORT_MAPPING]: ImportMappingScreen,
  },
};
