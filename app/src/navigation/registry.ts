import type { ComponentType } from 'react';
import type { Area, ScreenEntry } from './area';
import { accountArea } from './areas/account';
import { alertsArea } from './areas/alerts';
import { authArea } from './areas/auth';
import { callsArea } from './areas/calls';
import { campaignsArea } from './areas/campaigns';
import { channelsArea } from './areas/channels';
import { contactsArea } from './areas/contacts';
import { inboxArea } from './areas/inbox';
import { linesArea } from './areas/lines';
import { pipelinesArea } from './areas/pipelines';
import { practiceArea } from './areas/practice';
import { reviewsArea } from './areas/reviews';
import { settingsArea } from './areas/settings';
import { threadArea } from './areas/thread';

/** The first signed-out screen listed is the one that the app opens on. */
export const APP_AREAS: Area[] = [
  authArea,
  accountArea,
  settingsArea,
  inboxArea,
  threadArea,
  contactsArea,
  reviewsArea,
  callsArea,
  channelsArea,
  alertsArea,
  linesArea,
  practiceArea,
  campaignsArea,
  pipelinesArea,
];

export interface NamedScreen extends Omit<ScreenEntry, 'component'> {
  name: string;
  component: ComponentType<object>;
}

export const SCREENS = APP_AREAS.flatMap(area =>
  Object.entries(area.screens ?? {}).map(([name, entry]) => ({ ...entry, name }) as NamedScreen),
);
