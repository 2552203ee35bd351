import { LIMITS } from '@home-care-crm/core/common/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { t } from 'i18next';
import type { CsvFile } from '../../types/csvFile';
import { api } from '../api/client';
import { readPicked } from './deviceFiles';

/** Phones and Windows each have their own name for a CSV file's type. */
const CSV_TYPES = ['text/csv', 'text/*', 'application/csv', 'application/vnd.ms-excel'];
const LONGEST_IMPORT_MS = 10 * 60_000;

/** Null if nothing was chosen. */
export async function pickCsv(): Promise<CsvFile | null> {
  const { assets } = await getDocumentAsync({ type: CSV_TYPES, base64: false });
  const [picked] = assets ?? [];
  if (!picked) return null;
  if ((picked.size ?? 0) > LIMITS.importBytes) {
    throw new Error(t('contacts.import.tooLarge', { size: LIMITS.importBytes / 2 ** 20 }));
  }
  return { name: picked.name, bytes: await readPicked(picked) };
}

export function postCsv<Answer>(
  path: string,
  { bytes }: CsvFile,
  options: { params: object; signal?: AbortSignal },
): Promise<Answer> {
  const headers = { 'Content-Type': 'text/csv' };
  return api.post(path, bytes, { ...options, headers, timeout: LONGEST_IMPORT_MS });
}
