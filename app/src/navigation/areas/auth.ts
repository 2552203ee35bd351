import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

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
    SignIn: { component: UnbuiltScreen, path: 'sign-in', access: 'signedOut' },
    SignUp: { component: UnbuiltScreen, path: 'sign-up', access: 'signedOut' },
    Join: { component: UnbuiltScreen, path: 'join', access: 'anyone' },
    Reset: { component: UnbuiltScreen, path: 'reset', access: 'anyone' },
  },
};
