import { randomBytes } from 'node:crypto';
import type { Connector, ConnectorChannel } from '@home-care-crm/core/connectors/types';
import { isoTime } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { findOwned, type BusinessScope } from '../../platform/database/owned';
import type { ConnectorRow } from '../../platform/database/tables/connectors';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { fromJson } from '../../platform/database/tables/values';

export const MOST_CONNECTORS = 20;

export const newSecret = (): string => `whsec_${randomBytes(32).toString('base64')}`;

/** The ids that a bridge gives mean something only within its connector and channel. */
export const sourceOf = ({ id }: ConnectorRow, channel: ConnectorChannel): string =>
  `connector:${id}:${channel}`;

export const bringsChannel = (connector: ConnectorRow, channel: ConnectorChannel): boolean =>
  fromJson(connector.channels).includes(channel);

export const takesReplies = (connector: ConnectorRow, channel: ConnectorChannel): boolean =>
  connector.replyUrl !== null && bringsChannel(connector, channel);

export function listConnectors({ db, businessId }: BusinessScope): Promise<ConnectorRow[]> {
  return db
    .selectFrom('connectors')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('id')
    .limit(MOST_CONNECTORS)
    .execute();
}

/** The connector through which an outgoing message leaves. */
export async function connectorFor(
  scope: BusinessScope,
  { transport, phone, identityId }: MessageRow,
): Promise<ConnectorRow | undefined> {
  if (transport !== 'connector') return undefined;
  if (phone) return (await listConnectors(scope)).find(({ carriesTexts }) => carriesTexts);
  const identity = await findOwned(scope, 'identities', identityId ?? '');
  return findOwned(scope, 'connectors', identity?.source.split(':')[1] ?? '');
}

export function presentConnector({ origin }: Context, row: ConnectorRow): Connector {
  return {
    id: row.id,
    name: row.name,
    channels: fromJson(row.channels),
    replyUrl: row.replyUrl,
    carriesTexts: row.carriesTexts === 1,
    eventsUrl: `${origin}/connectors/${row.id}/events`,
    lastEventAt: isoTime(row.lastEventAt),
    createdAt: isoTime(row.createdAt),
  };
}
