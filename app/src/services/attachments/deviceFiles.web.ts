import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { FileSource } from '../../types/pickedFile';

/** A browser's own picker offers the photo library too. */
export const FILE_SOURCES: FileSource[] = ['files'];

const kept: string[] = [];

export const readPickedFile = async (uri: string): Promise<ArrayBuffer> =>
  (await fetch(uri)).arrayBuffer();

export function keepFile({ mimeType }: Attachment, bytes: ArrayBuffer): string {
  const uri = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  kept.push(uri);
  return uri;
}

export function wipeKeptFiles(): void {
  for (const uri of kept.splice(0)) URL.revokeObjectURL(uri);
}

export function exportFile(uri: string, { name }: Attachment): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}
