import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    Campaigns: undefined;
  }
}

export const campaignsArea: Area = {
  screens: {
    Campaigns: { component: UnbuiltScreen, path: 'campaigns' },
  },
};
