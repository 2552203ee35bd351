import { object, string, type InferType } from 'yup';
import { idField, textField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { CHANNEL_TRAITS, CHANNELS, type Channel } from './channels';

export const replySchema = object({
  clientId: idField().required(),
  channel: string().oneOf(CHANNELS).required(),
  body: textField(Infinity)
    .required()
    .when('channel', ([channel], body) =>
      body.max(CHANNEL_TRAITS[channel as Channel]?.longestBody ?? LIMITS.messageCharacters),
    ),
  threadId: idField(),
  contactId: idField(),
  identityId: idField(),
  replyToId: idField(),
});

export const noteSchema = object({
  clientId: idField().required(),
  body: textField(LIMITS.messageCharacters).required(),
});

export type ReplyInput = InferType<typeof replySchema>;
export type NoteInput = InferType<typeof noteSchema>;
