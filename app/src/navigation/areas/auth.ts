import { JoinScreen } from '../../screens/auth/JoinScreen';
import { NewPasswordScreen } from '../../screens/auth/NewPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import type { Area } from '../area';

declare module '../routes' {
  interface StackRoutes {
    SignIn: undefined;
    SignUp: undefined;
    Join: { token?: string } | undefined;
    Reset: { token?: string } | undefined;
  }
}

export const authArea: Area = {
  screens: {
    SignIn: { component: SignInScreen, path: 'sign-in', access: 'signedOut' },
    SignUp: { component: SignUpScreen, path: 'sign-up', access: 'signedOut' },
    Join: { component: JoinScreen, path: 'join', access: 'anyone' },
    Reset: { component: NewPasswordScreen, path: 'reset', access: 'anyone' },
  },
};
