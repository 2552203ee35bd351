import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    Dialer: { phone?: string } | undefined;
  }
}

export const callsArea: Area = {
  screens: {
    Dialer: { component: UnbuiltScreen, path: 'calls' },
  },
};
