import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    MyAccount: undefined;
  }
}

export const accountArea: Area = {
  screens: {
    Menu: { component: UnbuiltScreen, path: 'menu' },
    MyAccount: { component: UnbuiltScreen, path: 'account' },
  },
};
