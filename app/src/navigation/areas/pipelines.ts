import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    Opportunity: { opportunityId: string };
  }
}

export const pipelinesArea: Area = {
  screens: {
    Pipelines: { component: UnbuiltScreen, path: 'pipelines' },
    Opportunity: { component: UnbuiltScreen, path: 'opportunities/:opportunityId' },
  },
};
