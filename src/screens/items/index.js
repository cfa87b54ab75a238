import { ROUTES } from '../../constants/routes';
import { CategoryListScreen } from './CategoryListScreen';
import { ItemFormScreen } from './ItemFormScreen';

export const itemScreens = {
  owner: {
    [ROUTES.ITEM_FORM]: ItemFormScreen,
    [ROUTES.CATEGORIES]: CategoryListScreen,
  },
};
