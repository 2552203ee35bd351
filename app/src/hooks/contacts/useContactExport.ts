import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { saveCsv } from '../../services/files/deviceFiles';

const LONGEST_EXPORT_MS = 5 * 60_000;

export function useContactExport(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const options = { responseType: 'arraybuffer', timeout: LONGEST_EXPORT_MS } as const;
      await saveCsv('contacts.csv', await api.get<ArrayBuffer>('/contacts/export', options));
    },
  });
}
