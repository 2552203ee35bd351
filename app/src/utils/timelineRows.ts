import type { User } from '@home-care-crm/core/accounts/types';
import type { IsoTime } from '@home-care-crm/core/common/types';
import type { Message } from '@home-care-crm/core/conversations/message';
import type { OutboxItem } from '../types/outbox';

const GROUP_WITHIN_MS = 5 * 60_000;

export interface ItemRow {
  type: 'item';
  key: string;
  message: Message;
  /** Set while only this device has it. */
  unsent?: OutboxItem;
  /** It goes on from the row above, and needs no name of its own. */
  continues: boolean;
  /** The row below goes on from it and says the same of its delivery. */
  sharesStatus: boolean;
}

export type TimelineRow =
  ItemRow | { type: 'day'; key: string; time: IsoTime } | { type: 'new'; key: string };

export const NEW_LINE_KEY = 'new';

/** The same before and after the server has it, so its row is not drawn anew. */
export const rowKeyOf = ({ clientId, id }: Message): string => clientId ?? id;

function asMessage(item: OutboxItem, author: User): Message {
  const { clientId, target } = item;
  return {
    id: clientId,
    clientId,
    threadId: item.threadId,
    kind: target ? 'message' : 'note',
    channel: target?.channel ?? null,
    direction: 'out',
    origin: 'staff',
    body: item.body,
    status: item.refusal ? 'failed' : 'queued',
    externalId: null,
    authorId: author.id,
    authorName: author.displayName,
    identityId: target?.identityId ?? null,
    phone: target?.phone ?? null,
    sourceName: target?.sourceName ?? null,
    replyToId: target?.replyToId ?? null,
    attachments: item.attachments,
    sendAt: item.sendAt ?? null,
    holdReason: null,
    failure: null,
    practice: false,
    version: 0,
    createdAt: new Date(item.writtenAt).toISOString(),
  };
}

const isWords = ({ kind, call, review }: Message): boolean => kind !== 'event' && !call && !review;
const voiceOf = ({ kind, origin, authorId, channel, phone, sourceName }: Message): string =>
  [kind, origin, authorId, channel, phone, sourceName].join();
const dayOf = ({ createdAt }: Message): string => new Date(createdAt).toDateString();

function goesOn(above: Message, below: Message): boolean {
  const gap = Date.parse(below.createdAt) - Date.parse(above.createdAt);
  return (
    isWords(above) && isWords(below) && voiceOf(above) === voiceOf(below) && gap < GROUP_WITHIN_MS
  );
}

const isUnderWay = ({ status }: Message): boolean => status === 'sent' || status === 'delivered';

interface RowSources {
  /** Newest first. */
  items: Message[];
  outbox: OutboxItem[];
  author: User;
  /** The item above which the "new" line goes. */
  firstUnreadId?: string;
}

/** The rows from top to bottom: the server's items, then what still waits on this device. */
export function timelineRows({ items, outbox, author, firstUnreadId }: RowSources): TimelineRow[] {
  const acknowledged = new Set(items.map(({ clientId }) => clientId));
  const entries: Pick<ItemRow, 'message' | 'unsent'>[] = [
    ...items.map(message => ({ message })).reverse(),
    ...outbox
      .filter(({ clientId }) => !acknowledged.has(clientId))
      .map(unsent => ({ message: asMessage(unsent, author), unsent })),
  ];
  const rows: TimelineRow[] = [];
  const days = new Set<string>();
  for (const entry of entries) {
    const { message } = entry;
    const day = dayOf(message);
    if (!days.has(day)) rows.push({ type: 'day', key: day, time: message.createdAt });
    days.add(day);
    if (message.id === firstUnreadId) rows.push({ type: 'new', key: NEW_LINE_KEY });
    const above = rows.at(-1);
    const continues = above?.type === 'item' && goesOn(above.message, message);
    if (continues)
      above.sharesStatus = isUnderWay(message) && above.message.status === message.status;
    rows.push({ type: 'item', key: rowKeyOf(message), ...entry, continues, sharesStatus: false });
  }
  return rows;
}
