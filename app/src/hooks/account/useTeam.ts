import type { StaffInviteInput } from '@home-care-crm/core/accounts/schemas';
import type { OneTimeLink, Role, StaffInvite } from '@home-care-crm/core/accounts/types';
import { LIMITS } from '@home-care-crm/core/common/limits';
import type { Page } from '@home-care-crm/core/common/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { refreshQueries } from '../../services/query/queryClient';

export function useOpenInvites(): UseQueryResult<Page<StaffInvite>> {
  return useQuery({
    queryKey: ['staff', 'invites'],
    queryFn: () =>
      api.get<Page<StaffInvite>>('/staff/invites', { params: { limit: LIMITS.largestPage } }),
  });
}

async function changing<Answer>(request: Promise<Answer>): Promise<Answer> {
  const answer = await request;
  void refreshQueries(['staff']);
  return answer;
}

export const team = {
  invite: (input: StaffInviteInput): Promise<OneTimeLink> =>
    changing(api.post('/staff/invites', input)),
  withdraw: (inviteId: string): Promise<void> => changing(api.delete(`/staff/invites/${inviteId}`)),
  setRole: (userId: string, role: Role): Promise<unknown> =>
    changing(api.patch(`/staff/${userId}`, { role })),
  remove: (userId: string): Promise<void> => changing(api.delete(`/staff/${userId}`)),
  makeResetLink: (userId: string): Promise<OneTimeLink> => api.post(`/staff/${userId}/reset-link`),
};
