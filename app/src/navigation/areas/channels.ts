import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    WebChat: undefined;
    Connectors: undefined;
  }
}

export const channelsArea: Area = {
  screens: {
    WebChat: { component: UnbuiltScreen, path: 'settings/web-chat', access: 'admin' },
    Connectors: { component: UnbuiltScreen, path: 'settings/connectors', access: 'admin' },
  },
};
