import type { Subject } from '../../platform/subject';
import { sendingWorker } from '../outgoing/dispatcher';
import { replyRoutes } from './routes';

export const repliesSubject: Subject = {
  routes: replyRoutes,
  start: ctx => sendingWorker(ctx).start(),
};
