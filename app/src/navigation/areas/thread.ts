import type { Area } from '../area';
import type { ThreadParams } from '../routes';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    Thread: ThreadParams;
  }
}

export const threadArea: Area = {
  screens: {
    Thread: { component: UnbuiltScreen, path: 'threads/:threadId' },
  },
};
