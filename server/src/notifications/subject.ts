import { isConversation } from '@home-care-crm/core/conversations/message';
import { sessionEnded } from '../accounts/sessions';
import { messageReceived, statusChanged } from '../conversations/hooks';
import type { Subject } from '../platform/subject';
import { tidyDevices } from './devices';
import { applePush } from './push/ApplePush';
import { raiseAlert } from './raiseAlert';
import { alertRoutes } from './routes';
import { pushJob } from './sendPush';

export const notificationsSubject: Subject = {
  routes: alertRoutes,
  jobs: [pushJob],
  reactions: [
    messageReceived.reaction(async (tx, { message, thread }) => {
      // A call raises its own alerts, as it rings and when it is missed.
      if (!isConversation(message) || message.callId) return;
      await raiseAlert(tx, { kind: 'message', threadId: thread.id, assigneeId: thread.assigneeId });
    }),
    statusChanged.reaction(async (tx, { after: { status, origin, authorId, threadId } }) => {
      if (status !== 'failed' || origin !== 'staff' || !authorId) return;
      await raiseAlert(tx, { kind: 'failedReply', threadId, userIds: [authorId] });
    }),
    sessionEnded.reaction((tx, { userId }) => tidyDevices(tx, userId)),
  ],
  start(ctx) {
    const apple = applePush(ctx);
    return () => apple?.close();
  },
};
