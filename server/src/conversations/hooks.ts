import type { ContactRow } from '../platform/database/tables/contacts';
import type { MessageRow, ThreadRow } from '../platform/database/tables/conversations';
import { defineHook } from '../platform/hooks';

export interface Arrival {
  message: MessageRow;
  thread: ThreadRow;
  contact: ContactRow;
}

/** Something came through the inbound door. Never announced for a repeat. */
export const messageReceived = defineHook<Arrival>();

/** Every change of an outgoing message's status, a retry included. */
export const statusChanged = defineHook<{ before: MessageRow; after: MessageRow }>();

/** Messages were added, or their words were edited. */
export const bodiesWritten = defineHook<MessageRow[]>();
