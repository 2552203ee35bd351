import { account } from './locales/account';
import { alerts } from './locales/alerts';
import { auth } from './locales/auth';
import { calls } from './locales/calls';
import { campaigns } from './locales/campaigns';
import { channels } from './locales/channels';
import { common } from './locales/common';
import { contacts } from './locales/contacts';
import { inbox } from './locales/inbox';
import { lines } from './locales/lines';
import { pipelines } from './locales/pipelines';
import { practice } from './locales/practice';
import { reviews } from './locales/reviews';
import { settings } from './locales/settings';
import { shell } from './locales/shell';
import { thread } from './locales/thread';

export const AREAS = {
  account,
  alerts,
  auth,
  calls,
  campaigns,
  channels,
  common,
  contacts,
  inbox,
  lines,
  pipelines,
  practice,
  reviews,
  settings,
  shell,
  thread,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] } };
  }
}
