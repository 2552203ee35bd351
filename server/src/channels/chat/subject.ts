import { statusChanged } from '../../conversations/hooks';
import type { Transport } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import { wholeList } from '../../platform/database/paging';
import { route } from '../../platform/http/route';
import type { Subject } from '../../platform/subject';
import { chatSettingsRoutes } from './chatSettings';
import { serveChatPages } from './pages';
import { serveVisitorSockets, tellVisitor, visitorsOf } from './presence';
import { visitorRoutes } from './visitorRoutes';

/** Nothing leaves: a sent reply is one that the visitor's widget may fetch. */
const chatTransport: Transport = {
  name: 'chat',
  repeatable: true,
  carriesFiles: true,
  send: () => Promise.resolve({ status: 'sent' }),
};

const presenceRoute = route({
  method: 'GET',
  url: '/threads/:id/visitors',
  access: 'staff',
  summary: "Whether the thread's chat visitors are still there",
  async handle(call) {
    const { contactId } = await getOwned(call, 'threads', call.params.id);
    return wholeList(await visitorsOf(call.ctx, contactId));
  },
});

export const chatSubject: Subject = {
  routes: [...chatSettingsRoutes, ...visitorRoutes, presenceRoute],
  transports: [chatTransport],
  reactions: [
    statusChanged.reaction((tx, { after }) => {
      if (after.transport === 'chat' && after.status === 'sent') tellVisitor(tx, after);
    }),
  ],
  serveFiles: serveChatPages,
  start: serveVisitorSockets,
};
