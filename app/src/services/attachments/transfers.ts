import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { PickedFile } from '../../types/pickedFile';
import { api } from '../api/client';
import { signOutListeners } from '../session/session';
import { keepFile, readPickedFile, wipeKeptFiles } from './deviceFiles';

const TRANSFER_TIMEOUT_MS = 180_000;

const localCopies = new Map<string, string>();

signOutListeners.add(() => {
  localCopies.clear();
  wipeKeptFiles();
});

export async function uploadPickedFile({ uri, name }: PickedFile): Promise<Attachment> {
  const bytes = await readPickedFile(uri);
  const attachment = await api.post<Attachment>('/attachments', bytes, {
    params: { name },
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  localCopies.set(attachment.id, keepFile(attachment, bytes));
  return attachment;
}

/** A file is served only with a token, so it is fetched once and shown from the device. */
export async function localCopyOf(attachment: Attachment): Promise<string> {
  const known = localCopies.get(attachment.id);
  if (known) return known;
  const bytes = await api.get<ArrayBuffer>(`/attachments/${attachment.id}`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const uri = keepFile(attachment, bytes);
  localCopies.set(attachment.id, uri);
  return uri;
}
