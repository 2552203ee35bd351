import type { ReplyInput } from '@home-care-crm/core/conversations/messageSchemas';
import { REPLY_BLOCKS, type ReplyBlock } from '@home-care-crm/core/conversations/replyTargets';
import type { Actor, Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import type { ContactRow } from '../../platform/database/tables/contacts';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { badInput, notFound, Refusal } from '../../platform/errors';
import { affectThread } from '../inbox/threadEffects';
import { queueMessages } from '../outgoing/queue';
import { authorColumns } from '../timeline/append';
import { replyTargets, type RoutedTarget } from './targets';

const NO_RECIPIENT = {
  en: 'Give a threadId or a contactId.',
  es: 'Indica un threadId o un contactId.',
};

/** Missing set-up is a 422; a rule is a 409. */
export function blockedReply(block: ReplyBlock): Refusal {
  const isSetUp = block === 'no_business_number' || block === 'no_phone';
  return new Refusal(isSetUp ? 422 : 409, block, REPLY_BLOCKS[block]);
}

export function findByClientId(tx: Tx, clientId: string): Promise<MessageRow | undefined> {
  return tx.db
    .selectFrom('messages')
    .selectAll()
    .where(eb => eb.and({ businessId: tx.businessId, clientId }))
    .executeTakeFirst();
}

async function recipientOf(tx: Tx, { threadId, contactId }: ReplyInput): Promise<ContactRow> {
  const id = threadId ? (await getOwned(tx, 'threads', threadId)).contactId : contactId;
  if (!id) throw badInput({ threadId: NO_RECIPIENT });
  return getOwned(tx, 'contacts', id);
}

function chooseTarget(targets: RoutedTarget[], input: ReplyInput): RoutedTarget {
  const { channel, identityId, replyToId } = input;
  const target = targets.find(
    candidate =>
      candidate.channel === channel &&
      (!identityId || candidate.identityId === identityId) &&
      (!replyToId || candidate.replyToId === replyToId),
  );
  if (!target) throw (identityId ?? replyToId) ? notFound() : blockedReply('read_only');
  if (target.block) throw blockedReply(target.block);
  return target;
}

export async function sendReply(tx: Tx, actor: Actor, input: ReplyInput): Promise<MessageRow> {
  const contact = await recipientOf(tx, input);
  const target = chooseTarget(await replyTargets(tx, contact), input);
  const { channel, identityId, replyToId, phone, sourceName, transport } = target;
  const [message] = (await queueMessages(tx, [
    {
      ...{ channel, identityId, replyToId, phone, sourceName, transport },
      ...authorColumns(actor),
      threadId: contact.threadId,
      origin: 'staff',
      clientId: input.clientId,
      body: input.body,
    },
  ])) as [MessageRow];
  await affectThread(tx, await getOwned(tx, 'threads', contact.threadId), message, 'answers');
  return message;
}
