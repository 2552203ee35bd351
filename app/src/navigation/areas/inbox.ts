import type { Area } from '../area';
import { UnbuiltScreen } from '../UnbuiltScreen';

export const inboxArea: Area = {
  screens: {
    Inbox: { component: UnbuiltScreen, path: 'inbox/:threadId?' },
  },
};
