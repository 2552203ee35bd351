import { MenuScreen } from '../../screens/account/MenuScreen';
import { MyAccountScreen } from '../../screens/account/MyAccountScreen';
import type { Area } from '../area';

declare module '../routes' {
  interface StackRoutes {
    MyAccount: undefined;
  }
}

export const accountArea: Area = {
  screens: {
    Menu: { component: MenuScreen, path: 'menu' },
    MyAccount: { component: MyAccountScreen, path: 'account' },
  },
  menuRows: [
    { route: 'MyAccount', label: 'account.title', icon: 'account-circle-outline', order: 210 },
  ],
};
