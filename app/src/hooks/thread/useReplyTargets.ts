import type { Page } from '@home-care-crm/core/common/types';
import type { ReplyTarget } from '@home-care-crm/core/conversations/replyTargets';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { KEEP_OFFLINE } from '../../services/query/offlineCache';
import { replyTargetsKey } from '../../services/thread/liveThreads';
import { useAccount } from '../useAccount';

/** Where a reply can go, the default first. Empty while that is not known. */
export function useReplyTargets({ id, contact }: Thread): ReplyTarget[] {
  const { business } = useAccount();
  const { data, isPaused, isError } = useQuery({
    queryKey: replyTargetsKey(id),
    queryFn: () => api.get<Page<ReplyTarget>>(`/threads/${id}/reply-targets`),
    refetchOnMount: 'always',
    ...KEEP_OFFLINE,
  });
  if (data) return data.items;
  if (!isPaused && !isError) return [];

  // A thread first opened offline can still be texted; the server checks again when it is sent.
  const noLine = business.businessNumber ? null : 'no_business_number';
  const optedOut = contact.smsOptOut ? 'opted_out' : null;
  return [
    {
      channel: 'sms',
      identityId: null,
      replyToId: null,
      phone: contact.phone,
      sourceName: null,
      displayName: null,
      url: null,
      carriesFiles: false,
      block: noLine ?? (contact.phone ? optedOut : 'no_phone'),
    },
  ];
}
