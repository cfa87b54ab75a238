import { ROUTES } from '../../constants/routes';
import { CreateBusinessScreen } from './CreateBusinessScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = {
  anonymous: {
    [ROUTES.SIGN_IN]: SignInScreen,
    [ROUTES.CREATE_BUSINESS]: CreateBusinessScreen,
  },
};
