import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ConnectorWithSecret } from '@home-care-crm/core/connectors/types';
import { Bridge, type Reply } from '../../../examples/bridge/bridge';
import type { Agency } from '../../../scripts/support/agency';

export interface LoopbackSite {
  url: string;
  close: () => void;
}

export async function serveOnLoopback(listener: RequestListener): Promise<LoopbackSite> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}

export interface ConnectedBridge extends LoopbackSite {
  bridge: Bridge;
  connector: ConnectorWithSecret;
  /** What the bridge handed to its site. */
  delivered: Reply[];
  /** The `webhook-id` of every request that reached it. */
  tries: string[];
  /** Statuses to answer with, one for each request, before the bridge sees any. */
  faults: number[];
}

/** A new connector, with the example bridge at its reply address. */
export async function connectBridge({ api }: Agency, settings = {}): Promise<ConnectedBridge> {
  const [delivered, tries, faults] = [[] as Reply[], [] as string[], [] as number[]];
  const site = await serveOnLoopback((request, response) => {
    tries.push(String(request.headers['webhook-id']));
    const fault = faults.shift();
    if (fault) response.writeHead(fault).end();
    else bridge.listener(request, response);
  });
  const connector = await api.post<ConnectorWithSecret>('/connectors', {
    name: 'Facebook',
    channels: ['social', 'review'],
    replyUrl: site.url,
    ...settings,
  });
  const bridge = new Bridge({ ...connector, deliver: reply => void delivered.push(reply) });
  return { ...site, bridge, connector, delivered, tries, faults };
}
