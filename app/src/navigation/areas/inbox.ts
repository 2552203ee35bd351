import { LiveInbox } from '../../components/inbox/LiveInbox';
import { InboxScreen } from '../../screens/inbox/InboxScreen';
import type { Area } from '../area';

export const inboxArea: Area = {
  screens: {
    Inbox: { component: InboxScreen, path: 'inbox/:threadId?' },
  },
  alwaysMounted: [LiveInbox],
};
