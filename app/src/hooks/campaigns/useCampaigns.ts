import type { CampaignInput } from '@home-care-crm/core/campaigns/schemas';
import type { Audience, Campaign } from '@home-care-crm/core/campaigns/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { queryClient, refreshQueries } from '../../services/query/queryClient';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useServerEvent } from '../useServerEvent';

const keyOf = (id: string): string[] => ['campaigns', id];

export const useCampaigns = (): PagedQuery<Campaign> =>
  usePagedQuery({ key: ['campaigns'], path: '/campaigns' });

export function useCampaign(id: string): UseQueryResult<Campaign> {
  useServerEvent('campaign:counts', ({ id: changed, counts }) => {
    queryClient.setQueryData<Campaign>(keyOf(changed), known => known && { ...known, counts });
  });
  return useQuery({ queryKey: keyOf(id), queryFn: () => api.get<Campaign>(`/campaigns/${id}`) });
}

export async function countRecipients(audience: Audience): Promise<number> {
  const counted = await api.post<{ recipientCount: number }>('/campaigns/preview', { audience });
  return counted.recipientCount;
}

/** Under `contacts`, so that it follows an opt-out. */
export function useRecipientCount(audience: Audience): number | undefined {
  return useQuery({
    queryKey: ['contacts', 'audience', audience],
    queryFn: () => countRecipients(audience),
    enabled: audience.types.length > 0,
  }).data;
}

function keep(campaign: Campaign): Campaign {
  queryClient.setQueryData(keyOf(campaign.id), campaign);
  void refreshQueries(['campaigns']);
  return campaign;
}

export function submitCampaign(input: CampaignInput, draftId?: string): Promise<Campaign> {
  const saving = draftId
    ? api.put<Campaign>(`/campaigns/${draftId}`, input)
    : api.post<Campaign>('/campaigns', input);
  return saving.then(keep);
}

export const cancelCampaign = (id: string): Promise<Campaign> =>
  api.post<Campaign>(`/campaigns/${id}/cancel`).then(keep);
