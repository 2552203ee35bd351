import { number, object, string, type InferType } from 'yup';
import { readWebLink } from '../accounts/reviewLink';
import { attachmentIdsField } from '../attachments/rules';
import { idField, textField, timeField } from '../common/fields';
import type { Phrase } from '../common/language';
import { LIMITS } from '../common/limits';
import type { IsoTime } from '../common/types';
import type { Attachment } from '../conversations/message';
import type { ConnectorChannel } from './types';

const BAD_LINK: Phrase = { en: 'Give an http or https address.', es: 'Indica una dirección web.' };

const ROUNDED: Phrase = { en: 'Send this id as a string.', es: 'Envía este id como texto.' };

/** JSON rounds a long number, which could turn one person's id into another's. */
const siteId = idField().test(
  'exact',
  ROUNDED,
  (_id, { originalValue }) =>
    typeof originalValue !== 'number' || Number.isSafeInteger(originalValue),
);

/** Sites' JSON has null wherever it has nothing, so null and absent mean the same. */
const words = textField(LIMITS.messageCharacters).nullable();

const EVENT_TYPES = ['message.received', 'review.posted', 'message.status'] as const;
export const eventTypeSchema = object({ type: string().oneOf(EVENT_TYPES).required() });

export const messageEventSchema = object({
  id: siteId.required(),
  channel: string().oneOf(['social', 'sms']).required(),
  from: object({ id: siteId.required(), name: textField().nullable() }).required(),
  body: words,
  files: attachmentIdsField().nullable(),
  sentAt: timeField().nullable(),
});

export const reviewEventSchema = object({
  id: siteId.required(),
  author: object({ id: siteId.nullable(), name: textField().nullable() }).nullable(),
  rating: number().integer().min(1).max(5).required(),
  text: words,
  url: textField(2000)
    .nullable()
    .test('web-link', BAD_LINK, url => !url || (/^https?:/i.test(url) && !!readWebLink(url))),
  postedAt: timeField().nullable(),
});

export const statusEventSchema = object({
  id: siteId.required(),
  status: string().oneOf(['delivered', 'failed']).required(),
  reason: string().oneOf(['cannot_receive', 'unreachable', 'refused']).nullable(),
});

export type MessageEventData = InferType<typeof messageEventSchema>;
export type ReviewEventData = InferType<typeof reviewEventSchema>;
export type StatusEventData = InferType<typeof statusEventSchema>;

export interface ReplyData {
  id: string;
  channel: ConnectorChannel;
  /** The `from.id` that wrote, a number in E.164, or the id of the review that is answered. */
  to: string;
  /** The business number, on texts. */
  from: string | null;
  body: string;
  files: Attachment[];
}

/** What the server posts to a connector's reply address. */
export type BridgeRequest =
  | { type: 'message.send'; timestamp: IsoTime; data: ReplyData }
  | { type: 'ping'; timestamp: IsoTime };

export interface EventAnswer {
  /** The message or review was known already. */
  repeat: boolean;
}
