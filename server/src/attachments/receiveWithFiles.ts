import {
  findByExternalId,
  receive,
  type InboundEvent,
  type Received,
} from '../conversations/inbound/receive';
import type { Tx } from '../platform/context';
import { badInput } from '../platform/errors';
import { attachFiles, unsentFiles } from './attachFiles';

const EMPTY = { en: 'Give some words or a file.', es: 'Incluye un texto o un archivo.' };

interface EventWithFiles extends InboundEvent {
  externalId: string;
  uploader: string;
  fileIds?: string[];
}

/** The inbound door, for a sender who uploaded the message's files beforehand. */
export async function receiveWithFiles(tx: Tx, event: EventWithFiles): Promise<Received> {
  const { source, externalId, uploader, fileIds = [] } = event;
  if (fileIds.length === 0) {
    if (event.body === '') throw badInput({ body: EMPTY });
    return receive(tx, event);
  }
  // A repeat's files already belong to the first copy.
  const first = await findByExternalId(tx, source, externalId);
  if (first) return { isRepeat: true, message: first };
  const attachments = await unsentFiles(tx, uploader, fileIds);
  const received = await receive(tx, { ...event, attachments });
  await attachFiles(tx, received.message.id, attachments);
  return received;
}
