import { array, boolean, object, string, type InferType } from 'yup';
import { attachmentIdsField } from '../attachments/rules';
import { idField, textField } from '../common/fields';
import { LANGUAGES } from '../common/language';
import { LIMITS } from '../common/limits';
import { CHAT_INTERESTS } from './types';

const LONGEST_GREETING = 300;

export const chatSettingsSchema = object({
  enabled: boolean(),
  greeting: textField(LONGEST_GREETING)
    .nullable()
    .transform((greeting: unknown) => (greeting === '' ? null : greeting)),
});

export const visitorMessageSchema = object({
  clientId: idField().required(),
  body: textField(LIMITS.messageCharacters).default(''),
  attachmentIds: attachmentIdsField(),
});

export const chatStartSchema = object({
  clientId: idField().required(),
  interest: string().oneOf(CHAT_INTERESTS).required(),
  name: textField().required(),
  phone: textField(60),
  language: string().oneOf(LANGUAGES).default('en'),
  body: textField(LIMITS.messageCharacters).required(),
});

export const chatReceiptSchema = object({
  ids: array(idField().required()).max(LIMITS.largestPage).required(),
});

export type ChatSettingsInput = InferType<typeof chatSettingsSchema>;
export type ChatStartInput = InferType<typeof chatStartSchema>;
export type VisitorMessageInput = InferType<typeof visitorMessageSchema>;
