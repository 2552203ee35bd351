import { boolean, object, string, type InferType } from 'yup';
import { idField, pageQuerySchema, textField, timeField } from '../common/fields';
import { CONTACT_TYPES } from '../contacts/types';
import { CHANNELS } from './channels';
import { INBOX_FILTERS, INBOX_FOLDERS } from './inboxView';
import { THREAD_STATUSES } from './thread';

export const inboxQuerySchema = pageQuerySchema.shape({
  filter: string().oneOf(INBOX_FILTERS).default('all'),
  /** Open by default; a search looks everywhere. */
  status: string().oneOf(INBOX_FOLDERS),
  channel: string().oneOf(CHANNELS),
  type: string().oneOf(CONTACT_TYPES),
  q: textField(),
});

export const threadChangeSchema = object({
  assigneeId: idField().nullable(),
  status: string().oneOf(THREAD_STATUSES),
  unread: boolean(),
  /** False: no reply is needed. True takes that back, or what closing cleared. */
  needsReply: boolean(),
  snoozedUntil: timeField().nullable(),
});

export type InboxQuery = InferType<typeof inboxQuerySchema>;
export type ThreadChange = InferType<typeof threadChangeSchema>;
