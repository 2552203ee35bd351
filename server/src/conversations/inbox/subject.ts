import type { Subject } from '../../platform/subject';
import { inboxReactions } from './reactions';
import { inboxRoutes, threadRead } from './routes';
import { endSnooze } from './staffChanges';

export const inboxSubject: Subject = {
  routes: inboxRoutes,
  socketEvents: [threadRead],
  jobs: [endSnooze],
  reactions: inboxReactions,
};
