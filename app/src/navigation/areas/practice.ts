import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    PracticePhone: undefined;
  }
}

export const practiceArea: Area = {
  screens: {
    PracticePhone: { component: UnbuiltScreen, path: 'practice', access: 'admin' },
  },
};
