import { campaignText } from '@home-care-crm/core/campaigns/text';
import { presentContact } from '../contacts/present';
import { queueTexts } from '../conversations/outgoing/queue';
import { SECOND } from '../platform/clock';
import type { Tx } from '../platform/context';
import { findOwned } from '../platform/database/owned';
import type { CampaignRow } from '../platform/database/tables/campaigns';
import type { ContactRow } from '../platform/database/tables/contacts';
import { fromJson } from '../platform/database/tables/values';
import { newId } from '../platform/ids';
import type { Job } from '../platform/jobs/job';
import { scheduleJob } from '../platform/jobs/schedule';
import { stretchAfter } from './audience';
import { saveCampaign } from './store';

/** So few that someone who opts out meanwhile is nearly always skipped, not failed. */
const KEPT_QUEUED = 2;
/** A queued text can vanish with its contact, and nothing would then ask for the next. */
const RECHECK_MS = 30 * SECOND;

const advanceCampaignAt = (tx: Tx, { id }: CampaignRow, runAt: number): Promise<void> =>
  scheduleJob(tx, advanceCampaign, { campaignId: id }, { runAt, key: id });

async function queueTextTo(tx: Tx, campaign: CampaignRow, contact: ContactRow): Promise<void> {
  const { id: campaignId, businessId, authorId: userId, authorName: displayName } = campaign;
  const isFirst = await tx.db
    .insertInto('campaignRecipients')
    .values({ campaignId, businessId, phone: contact.phone ?? '', replied: 0 })
    .onConflict(conflict => conflict.doNothing())
    .returning('phone')
    .executeTakeFirst();
  if (!isFirst) return;
  const body = campaignText(campaign.body, presentContact(contact));
  const author = { userId, displayName };
  await queueTexts(tx, [{ contact, body, author, origin: 'campaign', batchId: campaignId }]);
}

/** Writes a sending campaign's next texts, or ends it. */
export async function topUp(tx: Tx, campaign: CampaignRow): Promise<CampaignRow> {
  const queued = await tx.db
    .selectFrom('messages')
    .select('id')
    .where(eb => eb.and({ batchId: campaign.id, status: 'queued' }))
    .limit(KEPT_QUEUED)
    .execute();
  const room = KEPT_QUEUED - queued.length;
  if (room === 0) return campaign;

  const { members, endsAt } = await stretchAfter(
    tx,
    fromJson(campaign.audience),
    campaign.walkedTo,
  );
  const next = await members
    .selectAll()
    .where('id', '<', campaign.walksTo)
    .orderBy('id')
    .limit(room)
    .execute();
  const walkedTo = next.at(-1)?.id ?? endsAt;
  if (walkedTo === null) {
    return queued.length > 0 ? campaign : saveCampaign(tx, campaign, { status: 'done' });
  }
  for (const contact of next) await queueTextTo(tx, campaign, contact);
  // That stretch may have given too few; the job looks on without holding up this write.
  await advanceCampaignAt(tx, campaign, tx.now);
  return saveCampaign(tx, campaign, { walkedTo });
}

/** Starts a campaign whose time has come, or arranges for that. */
export async function advance(tx: Tx, campaign: CampaignRow): Promise<CampaignRow> {
  const { status, scheduledAt } = campaign;
  if (status !== 'scheduled' && status !== 'sending') return campaign;
  const isEarly = scheduledAt !== null && scheduledAt > tx.now;
  await advanceCampaignAt(tx, campaign, isEarly ? scheduledAt : tx.now + RECHECK_MS);
  if (isEarly) return campaign;
  if (status === 'sending') return topUp(tx, campaign);
  return topUp(tx, await saveCampaign(tx, campaign, { status: 'sending', walksTo: newId() }));
}

export const advanceCampaign: Job<{ campaignId: string }> = {
  kind: 'advance-campaign',
  run: (ctx, { campaignId }, { businessId }) =>
    ctx.write(businessId, async tx => {
      const campaign = await findOwned(tx, 'campaigns', campaignId);
      if (campaign) await advance(tx, campaign);
    }),
};
