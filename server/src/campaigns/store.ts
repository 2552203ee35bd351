import type { Campaign } from '@home-care-crm/core/campaigns/types';
import { isoTime } from '../platform/clock';
import type { Tx } from '../platform/context';
import type { CampaignRow } from '../platform/database/tables/campaigns';
import { fromJson } from '../platform/database/tables/values';

export function presentCampaign(row: CampaignRow): Campaign {
  const { id, businessId, name, body, status, recipientCount } = row;
  const { sent, delivered, failed, replied } = row;
  return {
    ...{ id, businessId, name, body, status, recipientCount },
    audience: fromJson(row.audience),
    scheduledAt: isoTime(row.scheduledAt),
    counts: { sent, delivered, failed, replied },
    createdAt: isoTime(row.createdAt),
  };
}

export async function saveCampaign(
  tx: Tx,
  before: CampaignRow,
  change: Partial<CampaignRow>,
): Promise<CampaignRow> {
  await tx.db.updateTable('campaigns').set(change).where('id', '=', before.id).execute();
  if (change.status) tx.emit('records:changed', { key: ['campaigns'] });
  return { ...before, ...change };
}
