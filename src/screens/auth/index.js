import { ROUTES } from '../../constants/routes';
import { CreateBusinessScreen } from './CreateBusinessScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = {
  anonymous: {
    [ROUTES.SIGN_IN]: SignInScreen,
    [ROUTES.CREATE_BUSINESS]: CreateBusinessScreen,
    [ROUTES.FORGOT_PASSWORD]: ForgotPasswordScreen,
  },
  owner: { [ROUTES.RECOVERY_CODE]: RecoveryCodeScreen },
};
