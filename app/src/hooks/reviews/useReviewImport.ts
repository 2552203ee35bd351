import type { FileEncoding } from '@home-care-crm/core/imports/files';
import { RESULTS_KEY } from '@home-care-crm/core/reviews/queryKeys';
import type { ReviewImportResult } from '@home-care-crm/core/reviews/types';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { postCsv } from '../../services/files/pickCsv';
import { refreshQueries } from '../../services/query/queryClient';
import type { CsvFile } from '../../types/csvFile';

interface ImportStep {
  file: CsvFile;
  encoding?: FileEncoding;
  dryRun: boolean;
}

/** Previews a file, or imports it. */
export function useReviewImport(): UseMutationResult<ReviewImportResult, Error, ImportStep> {
  return useMutation({
    mutationFn: ({ file, ...params }) =>
      postCsv<ReviewImportResult>('/reviews/import', file, { params }),
    onSettled: () => void refreshQueries(RESULTS_KEY),
    meta: { showsOwnError: true },
  });
}
