import type { CampaignCounts } from '../common/events';
import type { IsoTime } from '../common/types';
import type { ContactType } from '../contacts/types';

export type CampaignStatus = 'draft' | 'scheduled' | 'sending' | 'done' | 'cancelled';

/** A contact must have one of the types and, if there are tags, one of those. */
export interface Audience {
  types: ContactType[];
  tags: string[];
}

export interface Campaign {
  id: string;
  businessId: string;
  name: string;
  body: string;
  audience: Audience;
  scheduledAt: IsoTime | null;
  status: CampaignStatus;
  /** `sent` includes the delivered. */
  counts: CampaignCounts;
  /** The size of the audience when it was confirmed. */
  recipientCount: number;
  createdAt: IsoTime;
}

export const canCancel = ({ status }: Pick<Campaign, 'status'>): boolean =>
  status === 'draft' || status === 'scheduled';
