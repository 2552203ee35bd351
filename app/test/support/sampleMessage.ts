import type { Message } from '@home-care-crm/core/conversations/message';
import type { ReplyTarget } from '@home-care-crm/core/conversations/replyTargets';

export const MOBILE: ReplyTarget = {
  channel: 'sms',
  identityId: 'mobile',
  replyToId: null,
  phone: '+12025550118',
  sourceName: null,
  displayName: null,
  url: null,
  carriesFiles: false,
  block: null,
};

/** The `number`th item of a thread, a second after the one before. */
export function sampleMessage(number: number, own: Partial<Message> = {}): Message {
  return {
    id: `item-${number}`,
    threadId: 'dana',
    kind: 'message',
    channel: 'sms',
    direction: 'in',
    origin: 'contact',
    body: `Text ${number}`,
    status: 'received',
    externalId: null,
    clientId: null,
    authorId: null,
    authorName: null,
    identityId: MOBILE.identityId,
    phone: MOBILE.phone,
    sourceName: null,
    replyToId: null,
    attachments: [],
    sendAt: null,
    holdReason: null,
    failure: null,
    practice: false,
    version: 1,
    createdAt: new Date(Date.UTC(2027, 0, 4, 15, 0, number)).toISOString(),
    ...own,
  };
}
