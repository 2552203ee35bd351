import type { Subject } from '../../platform/subject';
import { sendingWorker } from '../outgoing/dispatcher';
import { presenceEvent } from '../presence';
import { savedReplyRoutes } from '../savedReplies/routes';
import { holdingReactions } from './decisions';
import { replyRoutes } from './routes';

export const repliesSubject: Subject = {
  routes: [...replyRoutes, ...savedReplyRoutes],
  socketEvents: [presenceEvent],
  reactions: holdingReactions,
  start: ctx => sendingWorker(ctx).start(),
};
