import type { Attachment } from '@home-care-crm/core/conversations/message';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { exportFile } from '../../services/attachments/deviceFiles';
import { localCopyOf } from '../../services/attachments/transfers';

/** The address at which the device holds a file. */
export function useLocalCopy(attachment: Attachment): UseQueryResult<string> {
  return useQuery({
    queryKey: ['attachment', attachment.id],
    queryFn: () => localCopyOf(attachment),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
  });
}

/** Downloads the file in a browser, and opens the share sheet on a phone. */
export function useFileExport(attachment: Attachment): { save: () => void; saving: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: async () => exportFile(await localCopyOf(attachment), attachment),
  });
  return { save: () => mutate(), saving: isPending };
}
