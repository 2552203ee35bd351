import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The picker's copy is removed, since it would outlast a sign-out. */
export async function readPicked({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  const copy = new File(uri);
  const bytes = await copy.arrayBuffer();
  copy.delete();
  return bytes;
}

export async function saveCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
