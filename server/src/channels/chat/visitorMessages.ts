import type { ChatStartInput, VisitorMessageInput } from '@home-care-crm/core/chat/schemas';
import type { VisitorMessage } from '@home-care-crm/core/chat/types';
import { sql, type SelectQueryBuilder } from 'kysely';
import { receiveWithFiles } from '../../attachments/receiveWithFiles';
import { requirePhone } from '../../contacts/edit';
import type { Sender } from '../../conversations/inbound/sender';
import { advanceStatus } from '../../conversations/outgoing/status';
import { isoTime } from '../../platform/clock';
import type { Tx } from '../../platform/context';
import type { Db, Tables } from '../../platform/database/db';
import type { IdentityRow } from '../../platform/database/tables/contacts';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { fromJson } from '../../platform/database/tables/values';
import { requireOpenChat } from './chatSettings';
import { tellVisitor } from './presence';
import { visitorKey, WIDGET_SOURCE } from './visitors';

export const VISITOR_UPLOADER = 'visitor:';

/** All that a visitor may see: their own chat, whatever else staff have joined to its thread. */
export function visibleTo(
  db: Db,
  visitor: IdentityRow,
): SelectQueryBuilder<Tables, 'messages', MessageRow> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('identityId', '=', visitor.id)
    .where('channel', '=', sql.lit('chat' as const))
    .where('kind', '=', 'message')
    .where('status', 'in', ['received', 'sent', 'delivered']);
}

export function presentToVisitor(row: MessageRow): VisitorMessage {
  const fromVisitor = row.direction === 'in';
  return {
    id: row.id,
    clientId: fromVisitor ? (row.externalId?.replace(/^[^:]*:/, '') ?? null) : null,
    fromVisitor,
    authorName: row.authorName?.split(/\s/)[0] ?? null,
    body: row.body,
    attachments: row.attachments ? fromJson(row.attachments) : [],
    unconfirmed: row.status === 'sent',
    createdAt: isoTime(row.createdAt),
  };
}

export async function hearVisitor(
  tx: Tx,
  sender: Sender,
  { clientId, body, attachmentIds }: VisitorMessageInput,
): Promise<VisitorMessage> {
  await requireOpenChat(tx);
  const { address } = sender.identity;
  const { message } = await receiveWithFiles(tx, {
    ...sender,
    channel: 'chat',
    source: WIDGET_SOURCE,
    externalId: `${address}:${clientId}`,
    body,
    uploader: VISITOR_UPLOADER + address,
    fileIds: attachmentIds,
  });
  // For the visitor's other tabs.
  tellVisitor(tx, message);
  return presentToVisitor(message);
}

export function startChat(tx: Tx, token: string, input: ChatStartInput): Promise<VisitorMessage> {
  const { name, phone, interest, language } = input;
  const sender: Sender = {
    identity: {
      ...visitorKey(token),
      displayName: name,
      transport: 'chat',
      claimedPhone: phone ? requirePhone(phone, tx.business.country) : undefined,
    },
    newContact: { type: interest, language },
  };
  return hearVisitor(tx, sender, input);
}

/** A reply is delivered only once a widget says that it has it. */
export async function confirmReplies(tx: Tx, visitor: IdentityRow, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const sent = visibleTo(tx.db, visitor).where('id', 'in', ids).where('status', '=', 'sent');
  for (const reply of await sent.execute()) await advanceStatus(tx, reply, { status: 'delivered' });
}
