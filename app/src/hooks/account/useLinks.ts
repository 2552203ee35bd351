import { readWebLink } from '@home-care-crm/core/accounts/reviewLink';
import type { LinkPreview } from '@home-care-crm/core/accounts/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import axios from 'axios';
import { saveServerAddress } from '../../services/api/serverAddress';
import { exchange } from '../../services/api/transport';

/** Who an invitation or reset link is for. Looking does not use the link up. */
export function useLinkPreview(token: string): UseQueryResult<LinkPreview> {
  return useQuery({
    queryKey: ['link-preview', token],
    queryFn: () =>
      exchange<LinkPreview>({ method: 'post', url: '/links/preview', data: { token } }),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}

export function tokenInLink(pasted: string): string | null {
  const link = readWebLink(pasted);
  return link && new URL(link).searchParams.get('token');
}

/** Keeps the address, if a server answers there. */
export async function connectToServer(typed: string): Promise<boolean> {
  const link = readWebLink(typed);
  if (!link) return false;
  const answer = await axios
    .get<unknown>(`${new URL(link).origin}/health`, { timeout: 8000 })
    .catch(() => null);
  if (typeof answer?.data !== 'object') return false;
  await saveServerAddress(link);
  return true;
}
