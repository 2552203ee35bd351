import type { Phrase } from '@home-care-crm/core/common/language';
import { connectorChangeSchema, connectorSchema } from '@home-care-crm/core/connectors/schemas';
import type { ConnectorCheck, ConnectorWithSecret } from '@home-care-crm/core/connectors/types';
import { isoTime } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import { wholeList } from '../../platform/database/paging';
import type { ConnectorRow } from '../../platform/database/tables/connectors';
import { route } from '../../platform/http/route';
import { newId } from '../../platform/ids';
import { ADDRESS_PROBLEMS } from '../outside/addressRules';
import type { OutsideResult } from '../outside/postOutside';
import { listConnectors, newSecret, presentConnector } from './connectors';
import { changeConnector, createConnector, removeConnector } from './editConnectors';
import { isAccepted, postToBridge } from './transport';

const withSecret = (ctx: Context, row: ConnectorRow): ConnectorWithSecret => ({
  ...presentConnector(ctx, row),
  secret: row.secret,
});

function verdictOn(result: OutsideResult): Phrase {
  if (result.outcome === 'forbidden') return ADDRESS_PROBLEMS[result.problem];
  if (result.outcome === 'unanswered') {
    return {
      en: `Nothing answered at the reply address (${result.code}). Is the bridge running?`,
      es: `Nadie respondió en la dirección (${result.code}). ¿Está en marcha el puente?`,
    };
  }
  if (isAccepted(result)) return { en: 'The bridge answered.', es: 'El puente respondió.' };
  return {
    en: `The bridge refused it (HTTP ${result.status}). Check its address and secret.`,
    es: `El puente lo rechazó (HTTP ${result.status}). Revisa su dirección y su secreto.`,
  };
}

export const connectorAdminRoutes = [
  route({
    method: 'GET',
    url: '/connectors',
    access: 'admin',
    summary: "The business's connectors",
    handle: async call =>
      wholeList((await listConnectors(call)).map(row => presentConnector(call.ctx, row))),
  }),
  route({
    method: 'POST',
    url: '/connectors',
    access: 'admin',
    summary: 'Create a connector; the answer holds its secret',
    body: connectorSchema,
    handle: ({ ctx, write, body }) =>
      write(async tx => withSecret(ctx, await createConnector(tx, body))),
  }),
  route({
    method: 'PATCH',
    url: '/connectors/:id',
    access: 'admin',
    summary: 'Change a connector',
    body: connectorChangeSchema,
    handle: ({ ctx, write, params, body }) =>
      write(async tx => {
        const before = await getOwned(tx, 'connectors', params.id);
        return presentConnector(ctx, await changeConnector(tx, before, body));
      }),
  }),
  route({
    method: 'DELETE',
    url: '/connectors/:id',
    access: 'admin',
    summary: 'Remove a connector; its conversations stay, read-only',
    handle: ({ write, params }) =>
      write(async tx => removeConnector(tx, await getOwned(tx, 'connectors', params.id))),
  }),
  route({
    method: 'POST',
    url: '/connectors/:id/secret',
    access: 'admin',
    summary: "Replace a connector's secret",
    status: 200,
    handle: ({ ctx, write, params }) =>
      write(async tx => {
        const connector = await getOwned(tx, 'connectors', params.id);
        const secret = newSecret();
        await tx.db.updateTable('connectors').set({ secret }).where('id', '=', params.id).execute();
        return withSecret(ctx, { ...connector, secret });
      }),
  }),
  route({
    method: 'POST',
    url: '/connectors/:id/check',
    access: 'admin',
    summary: 'Send a signed ping to the reply address',
    status: 200,
    rateLimits: [{ perMinute: 30 }],
    async handle(call): Promise<ConnectorCheck> {
      const { ctx, params, language } = call;
      const connector = await getOwned(call, 'connectors', params.id);
      const ping = { type: 'ping', timestamp: isoTime(ctx.clock.now()) } as const;
      const result = await postToBridge(ctx, connector, newId(), ping);
      return { ok: isAccepted(result), message: verdictOn(result)[language] };
    },
  }),
];
