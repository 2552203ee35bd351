import { object, string, type InferType } from 'yup';
import { attachmentIdsField } from '../attachments/rules';
import { idField, pageQuerySchema, textField, timeField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { CHANNEL_TRAITS, CHANNELS, type Channel } from './channels';

/** Files can go without words. */
const body = textField(Infinity)
  .default('')
  .when('attachmentIds', ([ids], words) =>
    Array.isArray(ids) && ids.length > 0 ? words : words.required(),
  );

export const replySchema = object({
  clientId: idField().required(),
  channel: string().oneOf(CHANNELS).required(),
  body: body.when('channel', ([channel], words) =>
    words.max(CHANNEL_TRAITS[channel as Channel]?.longestBody ?? LIMITS.messageCharacters),
  ),
  attachmentIds: attachmentIdsField(),
  threadId: idField(),
  contactId: idField(),
  identityId: idField(),
  replyToId: idField(),
  /** The number that its author saw. If it is no longer the contact's, the text is held. */
  phone: textField(40),
  sendAt: timeField(),
  /** For a reply that waited offline: the time of the last item that its author had seen. */
  writtenAfter: timeField(),
});

export const noteSchema = object({
  clientId: idField().required(),
  body: body.max(LIMITS.messageCharacters),
  attachmentIds: attachmentIdsField(),
});

/** With none of these, the newest page. `cursor` and `newerThan` take a `positionOf`. */
export const timelineQuerySchema = pageQuerySchema.shape({
  newerThan: textField(300),
  aroundId: idField(),
  aroundTime: timeField(),
});

export type ReplyInput = InferType<typeof replySchema>;
export type NoteInput = InferType<typeof noteSchema>;
export type TimelineQuery = InferType<typeof timelineQuerySchema>;
