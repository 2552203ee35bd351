import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    Settings: undefined;
    BusinessProfile: undefined;
    ReviewLink: undefined;
    Staff: undefined;
  }
}

export const settingsArea: Area = {
  screens: {
    Settings: { component: UnbuiltScreen, path: 'settings', access: 'admin' },
    BusinessProfile: { component: UnbuiltScreen, path: 'settings/profile', access: 'admin' },
    ReviewLink: { component: UnbuiltScreen, path: 'settings/review-link', access: 'admin' },
    Staff: { component: UnbuiltScreen, path: 'settings/staff', access: 'admin' },
  },
};
