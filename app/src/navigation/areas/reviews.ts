import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

declare module '../routes' {
  interface StackRoutes {
    AskForReviews: { contactIds?: string[] } | undefined;
  }
}

export const reviewsArea: Area = {
  screens: {
    Reviews: { component: UnbuiltScreen, path: 'reviews' },
    AskForReviews: { component: UnbuiltScreen, path: 'reviews/ask', lists: ['contactIds'] },
  },
};
