import {
  eventTypeSchema,
  messageEventSchema,
  reviewEventSchema,
  statusEventSchema,
  type EventAnswer,
  type MessageEventData,
  type ReviewEventData,
  type StatusEventData,
} from '@home-care-crm/core/connectors/protocol';
import type { ConnectorChannel } from '@home-care-crm/core/connectors/types';
import { readPhone } from '@home-care-crm/core/contacts/phone';
import { v5 } from 'uuid';
import { receiveWithFiles } from '../../attachments/receiveWithFiles';
import { phoneKey, type IdentityDraft } from '../../contacts/identities';
import { receiveReview } from '../../conversations/inbound/receiveReview';
import { advanceStatus } from '../../conversations/outgoing/status';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import type { ConnectorRow } from '../../platform/database/tables/connectors';
import { notFound, Refusal } from '../../platform/errors';
import { checked } from '../../platform/http/route';
import { bringsChannel, connectorFor, sourceOf, takesReplies } from './connectors';
import { requireRealNumber } from './textLine';

/** A bridge names its own files, so their ids here are derived from those names. */
export const attachmentIdOf = (connector: ConnectorRow, fileId: string): string =>
  v5(Buffer.from(fileId), connector.id);

const timeOf = (time?: string | null): number | undefined => (time ? Date.parse(time) : undefined);

function requireChannel(connector: ConnectorRow, channel: ConnectorChannel): void {
  if (bringsChannel(connector, channel)) return;
  throw new Refusal(422, 'channel_not_chosen', {
    en: `This connector does not have the ${channel} channel. An admin can add it in Settings.`,
    es: `Este conector no tiene el canal ${channel}. Un administrador puede añadirlo en Ajustes.`,
  });
}

function accountOn(
  connector: ConnectorRow,
  kind: 'social' | 'review',
  address: string,
  displayName: string | undefined,
): IdentityDraft {
  const transport = takesReplies(connector, kind) ? 'connector' : null;
  const source = sourceOf(connector, kind);
  return { kind, source, address, displayName, transport, sourceName: connector.name };
}

async function takeMessage(
  tx: Tx,
  connector: ConnectorRow,
  data: MessageEventData,
): Promise<boolean> {
  const { channel, from } = data;
  requireChannel(connector, channel);
  if (channel === 'sms') requireRealNumber(tx);
  const name = from.name || undefined;
  const { isRepeat } = await receiveWithFiles(tx, {
    channel,
    source: sourceOf(connector, channel),
    externalId: data.id,
    ...(channel === 'sms'
      ? // A short code or a named sender stays as it is.
        {
          identity: phoneKey(readPhone(from.id, tx.business.country) ?? from.id),
          newContact: { name },
        }
      : {
          identity: accountOn(connector, channel, from.id, name),
          newContact: { name: name ?? `${connector.name} ${from.id}` },
        }),
    body: data.body ?? '',
    createdAt: timeOf(data.sentAt),
    uploader: connector.id,
    fileIds: data.files?.map(fileId => attachmentIdOf(connector, fileId)),
  });
  return isRepeat;
}

async function takeReview(
  tx: Tx,
  connector: ConnectorRow,
  data: ReviewEventData,
): Promise<boolean> {
  requireChannel(connector, 'review');
  // A name is no identity: without an id, each review has an author of its own.
  const address = data.author?.id ? `author:${data.author.id}` : `review:${data.id}`;
  const { isRepeat } = await receiveReview(tx, {
    source: sourceOf(connector, 'review'),
    externalId: data.id,
    identity: accountOn(connector, 'review', address, data.author?.name || 'Anonymous'),
    body: data.text ?? '',
    rating: data.rating,
    url: data.url || null,
    canReply: takesReplies(connector, 'review'),
    createdAt: timeOf(data.postedAt),
  });
  return isRepeat;
}

async function takeStatus(
  tx: Tx,
  connector: ConnectorRow,
  data: StatusEventData,
): Promise<boolean> {
  const message = await getOwned(tx, 'messages', data.id);
  if ((await connectorFor(tx, message))?.id !== connector.id) throw notFound();
  const { status } = data;
  const progress = status === 'failed' ? { status, failure: data.reason ?? 'refused' } : { status };
  return (await advanceStatus(tx, message, progress)) === message;
}

function parseEvent(bytes: Buffer): { data?: unknown } | null {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) as object;
  } catch {
    throw new Refusal(422, 'unreadable', {
      en: 'The event could not be read. Send well-formed JSON in UTF-8.',
      es: 'No se pudo leer el evento. Envía JSON válido en UTF-8.',
    });
  }
}

export async function takeEvent(
  tx: Tx,
  connector: ConnectorRow,
  bytes: Buffer,
): Promise<EventAnswer> {
  const event = parseEvent(bytes) ?? {};
  const data = event.data ?? {};
  switch (checked(eventTypeSchema, event).type) {
    case 'message.received':
      return { repeat: await takeMessage(tx, connector, checked(messageEventSchema, data)) };
    case 'review.posted':
      return { repeat: await takeReview(tx, connector, checked(reviewEventSchema, data)) };
    case 'message.status':
      return { repeat: await takeStatus(tx, connector, checked(statusEventSchema, data)) };
  }
}
