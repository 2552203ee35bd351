import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    AlertSettings: undefined;
  }
}

export const alertsArea: Area = {
  screens: {
    AlertSettings: { component: UnbuiltScreen, path: 'settings/alerts', access: 'admin' },
  },
};
