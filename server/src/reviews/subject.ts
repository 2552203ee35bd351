import type { Subject } from '../platform/subject';
import { askingRoutes } from './asking/routes';
import { inviteRoutes } from './invites/routes';
import { reviewReactions } from './reactions';
import { resultRoutes } from './results/routes';

export const reviewsSubject: Subject = {
  routes: [...askingRoutes, ...inviteRoutes, ...resultRoutes],
  reactions: reviewReactions,
};
