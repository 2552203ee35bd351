import type { Attachment } from '@home-care-crm/core/conversations/message';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSource } from '../../types/pickedFile';

export const FILE_SOURCES: FileSource[] = ['photos', 'files'];

const folder = (): Directory => new Directory(Paths.cache, 'attachments');

export const readPickedFile = (uri: string): Promise<ArrayBuffer> => new File(uri).arrayBuffer();

/** Returns an address from which the file can be shown. */
export function keepFile({ id, name }: Attachment, bytes: ArrayBuffer): string {
  const file = new File(folder(), id, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export function wipeKeptFiles(): void {
  if (folder().exists) folder().delete();
}

export const exportFile = (uri: string, { mimeType }: Attachment): Promise<void> =>
  shareAsync(uri, { mimeType });
