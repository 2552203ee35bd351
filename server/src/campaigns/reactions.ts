import type { CampaignCounts } from '@home-care-crm/core/common/events';
import { CHANNEL_TRAITS } from '@home-care-crm/core/conversations/channels';
import type { MessageStatus } from '@home-care-crm/core/conversations/message';
import { keywordOf } from '@home-care-crm/core/texting/keywords';
import { sql } from 'kysely';
import { messageReceived, statusChanged } from '../conversations/hooks';
import { practiceClearing, practiceLeft } from '../numbers/hooks';
import { HOUR } from '../platform/clock';
import type { Reaction, Tx } from '../platform/context';
import { fixedQuery } from '../platform/database/compiled';
import { findOwned, getOwned } from '../platform/database/owned';
import type { CampaignRow } from '../platform/database/tables/campaigns';
import type { MessageRow } from '../platform/database/tables/conversations';
import { topUp } from './sending';
import { presentCampaign, saveCampaign } from './store';

const REPLY_WINDOW_MS = 72 * HOUR;

const COUNTED: Record<Exclude<keyof CampaignCounts, 'replied'>, MessageStatus[]> = {
  sent: ['sent', 'delivered'],
  delivered: ['delivered'],
  failed: ['failed'],
};

async function saveCounts(
  tx: Tx,
  campaign: CampaignRow,
  counts: Partial<CampaignCounts>,
): Promise<CampaignRow> {
  const saved = await saveCampaign(tx, campaign, counts);
  tx.emit('campaign:counts', { id: saved.id, counts: presentCampaign(saved).counts });
  return saved;
}

async function countStatus(tx: Tx, before: MessageRow, after: MessageRow): Promise<void> {
  const campaign = await findOwned(tx, 'campaigns', after.batchId ?? '');
  if (!campaign) return;
  const step = (name: keyof typeof COUNTED): number =>
    Number(COUNTED[name].includes(after.status)) - Number(COUNTED[name].includes(before.status));
  if (step('sent') !== 0) {
    await tx.db
      .updateTable('campaignRecipients')
      .set({ sentAt: step('sent') > 0 ? tx.now : null })
      .where(eb => eb.and({ campaignId: campaign.id, phone: after.phone ?? '' }))
      .execute();
  }
  const counted = await saveCounts(tx, campaign, {
    sent: campaign.sent + step('sent'),
    delivered: campaign.delivered + step('delivered'),
    failed: campaign.failed + step('failed'),
  });
  if (before.status === 'queued' && counted.status === 'sending') await topUp(tx, counted);
}

const latestSentTo = fixedQuery((db, businessId: string, phone: string) =>
  db
    .selectFrom('campaignRecipients')
    .select(['campaignId', 'replied', 'sentAt'])
    .where(eb => eb.and({ businessId, phone }))
    .where('sentAt', 'is not', null)
    .orderBy('sentAt', 'desc')
    .limit(sql.lit(1)),
);

/** A text is a reply to the latest campaign that its number was sent. */
async function countReply(tx: Tx, phone: string, body: string): Promise<void> {
  const [latest] = await latestSentTo(tx.db, tx.businessId, phone);
  if (!latest?.sentAt || tx.now - latest.sentAt > REPLY_WINDOW_MS) return;
  if (latest.replied || keywordOf(body) === 'stop') return;
  await tx.db
    .updateTable('campaignRecipients')
    .set({ replied: 1 })
    .where(eb => eb.and({ campaignId: latest.campaignId, phone }))
    .execute();
  const campaign = await getOwned(tx, 'campaigns', latest.campaignId);
  await saveCounts(tx, campaign, { replied: campaign.replied + 1 });
}

export const campaignReactions: Reaction[] = [
  statusChanged.reaction(async (tx, { before, after }) => {
    if (after.origin === 'campaign') await countStatus(tx, before, after);
  }),
  messageReceived.reaction(async (tx, { message: { channel, phone, body } }) => {
    if (channel && phone && CHANNEL_TRAITS[channel].isTexting) await countReply(tx, phone, body);
  }),
  practiceLeft.reaction(async tx => {
    await tx.db
      .updateTable('campaigns')
      .set({ status: 'cancelled' })
      .where(eb => eb.and({ businessId: tx.businessId, practice: 1 }))
      .where('status', 'in', ['scheduled', 'sending'])
      .execute();
    tx.emit('records:changed', { key: ['campaigns'] });
  }),
  practiceClearing.reaction(async ({ db, businessId }) => {
    await db
      .deleteFrom('campaigns')
      .where(eb => eb.and({ businessId, practice: 1 }))
      .execute();
  }),
];
