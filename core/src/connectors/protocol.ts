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

/** Sites' JSON has null wherever it has nothing, so null and absent mean the same. */
const words = textField(LIMITS.messageCharacters).nullable();

export const messageEventSchema = object({
  id: idField().required(),
  channel: string().oneOf(['social', 'sms']).required(),
  from: object({ id: idField().required(), name: textField().nullable() }).required(),
  body: words,
  files: attachmentIdsField().nullable(),
  sentAt: timeField().nullable(),
});

export const reviewEventSchema = object({
  id: idField().required(),
  author: object({ id: idField().nullable(), name: textField().nullable() }).nullable(),
  rating: number().integer().min(1).max(5).required(),
  text: words,
  url: textField(2000)
    .nullable()
    .test('web-link', BAD_LINK, url => !url || (/^https?:/i.test(url) && !!readWebLink(url))),
  postedAt: timeField().nullable(),
  editedAt: timeField().nullable(),
});

export const statusEventSchema = object({
  id: idField().required(),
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
