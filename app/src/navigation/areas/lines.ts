import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    BusinessNumber: undefined;
  }
}

export const linesArea: Area = {
  screens: {
    BusinessNumber: { component: UnbuiltScreen, path: 'settings/number', access: 'admin' },
  },
};
