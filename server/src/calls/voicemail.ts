import { attachFiles } from '../attachments/attachFiles';
import { storeFile } from '../attachments/storeFile';
import type { Tx } from '../platform/context';
import { getOwned, type BusinessScope } from '../platform/database/owned';
import type { CallRow } from '../platform/database/tables/calls';
import { fromJson, toJson } from '../platform/database/tables/values';
import { newId } from '../platform/ids';
import { changeCall, messageOfCall } from './outcomes';
import { changeCallSettings, readCallSettings } from './settings';

const UPLOADER = 'voice-line';
const WAV = 'audio/wav';

export async function keepVoicemail(
  tx: Tx,
  call: CallRow,
  bytes: Buffer,
  durationSec: number,
): Promise<void> {
  const file = await storeFile(tx, UPLOADER, { name: 'voicemail.wav', mimeType: WAV, bytes });
  await attachFiles(tx, (await messageOfCall(tx, call.id)).id, [file]);
  // Someone may have read the missed call while the caller was still speaking.
  const { unreadSince } = await getOwned(tx, 'threads', call.threadId);
  const effect = unreadSince === null ? 'asks' : 'none';
  const attachments = toJson([file]);
  await changeCall(tx, call, { outcome: 'voicemail', durationSec }, effect, { attachments });
}

export async function removeGreeting(tx: Tx): Promise<void> {
  const { greeting } = await readCallSettings(tx);
  if (greeting) {
    await tx.db.deleteFrom('attachments').where('id', '=', fromJson(greeting).id).execute();
  }
  await changeCallSettings(tx, { greeting: null });
}

/** Not through `storeFile`, which forgets a file that no message takes. */
export async function keepGreeting(tx: Tx, bytes: Buffer): Promise<void> {
  await removeGreeting(tx);
  const file = { id: newId(), name: 'greeting.wav', mimeType: WAV, size: bytes.length };
  const origin = { businessId: tx.businessId, uploader: UPLOADER, createdAt: tx.now };
  await tx.db
    .insertInto('attachments')
    .values({ ...file, ...origin })
    .execute();
  await tx.db.insertInto('attachmentBytes').values({ attachmentId: file.id, bytes }).execute();
  await changeCallSettings(tx, { greeting: toJson(file) });
}

export async function greetingWav(scope: BusinessScope): Promise<Buffer | undefined> {
  const { greeting } = await readCallSettings(scope);
  if (!greeting) return undefined;
  const stored = await scope.db
    .selectFrom('attachmentBytes')
    .select('bytes')
    .where('attachmentId', '=', fromJson(greeting).id)
    .executeTakeFirst();
  return stored?.bytes;
}
