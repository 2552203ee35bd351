import { phoneKey } from '../../contacts/identities';
import { receive } from '../../conversations/inbound/receive';
import { MINUTE } from '../../platform/clock';
import type { Tx } from '../../platform/context';
import { fromJson, toJson } from '../../platform/database/tables/values';
import type { Job } from '../../platform/jobs/job';
import { scheduleJob } from '../../platform/jobs/schedule';
import type { PartPlace } from './readDelivery';

const MISSING_PART_WAIT_MS = 2 * MINUTE;
const GAP = '[…]';

interface LongText {
  from: string;
  textKey: string;
  total: number;
}

export async function receiveText(tx: Tx, from: string, text: string): Promise<void> {
  // Going through UTF-8 replaces half an emoji, whose other half was in a lost part.
  const body = Buffer.from(text).toString();
  await receive(tx, { channel: 'sms', source: 'carrier', identity: phoneKey(from), body });
}

async function joinParts(tx: Tx, { from, textKey, total }: LongText): Promise<void> {
  const parts = await tx.db
    .deleteFrom('receivedParts')
    .where(eb => eb.and({ businessId: tx.businessId, textKey }))
    .returning(['position', 'text'])
    .execute();
  if (parts.length === 0) return;
  const pieces = Array.from({ length: total }, () => GAP);
  for (const { position, text } of parts) pieces[position - 1] = fromJson(text);
  await receiveText(tx, from, pieces.join(''));
}

/** Part of a text is better than none of it. */
export const giveUpWaitingJob: Job<LongText> = {
  kind: 'incomplete-text',
  run: (ctx, text, { businessId }) => ctx.write(businessId, tx => joinParts(tx, text)),
};

export async function receivePart(
  tx: Tx,
  { from, text, place }: { from: string; text: string; place: PartPlace },
): Promise<void> {
  const { businessId } = tx;
  const { reference, total, position } = place;
  const longText = { from, total, textKey: `${businessId}:${from}:${reference}:${total}` };
  const { textKey } = longText;
  const held = await tx.db
    .selectFrom('receivedParts')
    .select(['position', 'text'])
    .where(eb => eb.and({ businessId, textKey }))
    .execute();

  const rival = held.find(part => part.position === position);
  if (rival && fromJson(rival.text) === text) return;
  // Other words in a filled place: the phone has reused its reference for a new text.
  if (rival) await joinParts(tx, longText);

  const part = { businessId, textKey, position, text: toJson(text) };
  await tx.db.insertInto('receivedParts').values(part).execute();
  if (!rival && held.length + 1 === total) return joinParts(tx, longText);
  const timing = { key: textKey, runAt: tx.now + MISSING_PART_WAIT_MS };
  await scheduleJob(tx, giveUpWaitingJob, longText, timing);
}
