import type { CampaignInput } from '@home-care-crm/core/campaigns/schemas';
import { blockedReply } from '../conversations/replies/sendReply';
import type { Actor, Tx } from '../platform/context';
import type { CampaignRow } from '../platform/database/tables/campaigns';
import { flag, toJson } from '../platform/database/tables/values';
import { badInput } from '../platform/errors';
import { newId } from '../platform/ids';
import { advance } from './sending';

const NOT_AHEAD = { en: 'Choose a time in the future.', es: 'Elige una hora futura.' };

/** Stores a new campaign, or a draft afresh, and sets it going unless it stays a draft. */
export async function composeCampaign(
  tx: Tx,
  actor: Actor,
  input: CampaignInput & { recipientCount: number },
  id = newId(),
): Promise<CampaignRow> {
  const { name, body, recipientCount, draft } = input;
  const scheduledAt = input.scheduledAt === null ? null : Date.parse(input.scheduledAt);
  if (!draft && !tx.business.line) throw blockedReply('no_business_number');
  if (!draft && scheduledAt !== null && scheduledAt <= tx.now) {
    throw badInput({ scheduledAt: NOT_AHEAD });
  }
  const campaign: CampaignRow = {
    ...{ id, name, body, recipientCount, scheduledAt },
    ...{ sent: 0, delivered: 0, failed: 0, replied: 0, walkedTo: '', walksTo: '' },
    businessId: tx.businessId,
    audience: toJson(input.audience),
    status: draft ? 'draft' : 'scheduled',
    authorId: actor.userId,
    authorName: actor.displayName,
    practice: flag(!draft && tx.business.line === 'practice'),
    createdAt: tx.now,
  };
  await tx.db
    .insertInto('campaigns')
    .values(campaign)
    .onConflict(conflict => conflict.column('id').doUpdateSet(campaign))
    .execute();
  tx.emit('records:changed', { key: ['campaigns'] });
  return advance(tx, campaign);
}
