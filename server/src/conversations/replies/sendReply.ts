import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import type { ReplyInput } from '@home-care-crm/core/conversations/messageSchemas';
import { REPLY_BLOCKS, type ReplyBlock } from '@home-care-crm/core/conversations/replyTargets';
import { DAY } from '../../platform/clock';
import type { Actor, Tx } from '../../platform/context';
import { findOwned, getOwned } from '../../platform/database/owned';
import type { ContactRow } from '../../platform/database/tables/contacts';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { badInput, notFound, Refusal } from '../../platform/errors';
import { affectThread } from '../inbox/threadEffects';
import { flagUnsent } from '../outgoing/holds';
import { queueMessages } from '../outgoing/queue';
import { missedWhileOffline } from './staleness';
import { storeWritten } from './storeWritten';
import { replyTargets, type RoutedTarget } from './targets';

const NO_RECIPIENT = {
  en: 'Give a threadId or a contactId.',
  es: 'Indica un threadId o un contactId.',
};
const NO_FILES = {
  en: 'This channel cannot carry files.',
  es: 'Este canal no admite archivos.',
};
const BAD_SEND_TIME = {
  en: 'Choose a time in the future, within a year.',
  es: 'Elige una hora futura, dentro de un año como máximo.',
};
const FURTHEST_AHEAD_MS = 366 * DAY;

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

/** The app tells this from other 404s: there is no thread left in which to show the refusal. */
export const threadGone = (): Refusal => new Refusal(404, 'thread_gone', notFound().phrase);

async function recipientOf(tx: Tx, input: ReplyInput): Promise<ContactRow> {
  const { threadId, contactId, identityId } = input;
  if (!threadId) {
    if (!contactId) throw badInput({ threadId: NO_RECIPIENT });
    return getOwned(tx, 'contacts', contactId);
  }
  // A thread that was merged while the reply waited is gone, but its identity leads on.
  const holder =
    (await findOwned(tx, 'threads', threadId)) ??
    (identityId ? await findOwned(tx, 'identities', identityId) : undefined);
  if (!holder) throw threadGone();
  return getOwned(tx, 'contacts', holder.contactId);
}

function chooseTarget(targets: RoutedTarget[], input: ReplyInput): RoutedTarget {
  const { channel, identityId, replyToId, phone } = input;
  const onChannel = targets.filter(candidate => candidate.channel === channel);
  const target =
    phone && CHANNEL_TRAITS[channel].isTexting
      ? (onChannel.find(candidate => candidate.phone === phone) ?? onChannel[0])
      : onChannel.find(
          candidate =>
            (!identityId || candidate.identityId === identityId) &&
            (!replyToId || candidate.replyToId === replyToId),
        );
  if (!target) throw (identityId ?? replyToId) ? notFound() : blockedReply('read_only');
  if (target.block) throw blockedReply(target.block);
  if (input.attachmentIds?.length && !target.carriesFiles)
    throw badInput({ attachmentIds: NO_FILES });
  return target;
}

function sendingTime({ now }: Tx, { sendAt, writtenAfter }: ReplyInput): number | null {
  if (!sendAt) return null;
  const time = Date.parse(sendAt);
  // Its time came while it waited offline.
  if (time <= now && writtenAfter) return null;
  if (time <= now || time > now + FURTHEST_AHEAD_MS) throw badInput({ sendAt: BAD_SEND_TIME });
  return time;
}

export async function sendReply(tx: Tx, actor: Actor, input: ReplyInput): Promise<MessageRow> {
  const contact = await recipientOf(tx, input);
  const { threadId } = contact;
  const target = chooseTarget(await replyTargets(tx, contact), input);
  const { channel, identityId, replyToId, phone, sourceName, transport } = target;
  const sendAt = sendingTime(tx, input);
  const numberChanged = !!phone && !!input.phone && input.phone !== phone;
  const holdReason = numberChanged
    ? 'number_changed'
    : await missedWhileOffline(tx, actor, threadId, input);
  const route = {
    ...{ threadId, channel, identityId, replyToId, phone, sourceName, transport, holdReason },
    ...(numberChanged && { phone: input.phone, identityId: null }),
    sendAt: holdReason ? null : sendAt,
  };
  const message = await storeWritten(
    tx,
    actor,
    input,
    async written => (await queueMessages(tx, [{ ...written, ...route }]))[0] as MessageRow,
  );
  if (holdReason) await flagUnsent(tx, message);
  else if (!sendAt)
    await affectThread(tx, await getOwned(tx, 'threads', threadId), message, 'answers');
  return message;
}
