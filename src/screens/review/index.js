import { ROUTES } from '../../constants/routes';
import { ReviewScreen } from './ReviewScreen';

export const reviewScreens = {
  owner: { [ROUTES.REVIEW]: ReviewScreen },
};
