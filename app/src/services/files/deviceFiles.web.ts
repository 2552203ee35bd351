import type { DocumentPickerAsset } from 'expo-document-picker';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export function readPicked({ file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new Response(file).arrayBuffer();
}

export function saveCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  return Promise.resolve();
}
