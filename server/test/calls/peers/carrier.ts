import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { programPath } from '../../../../scripts/support/programs';
import { freePort, startPeer, type PeerProcess } from './peerProcess';

/** Not 127.0.0.1: Kamailio would take requests for our end as meant for itself. */
const HOST = '127.0.0.2';
const CONFIG = fileURLToPath(new URL('kamailio.cfg', import.meta.url));

export interface Carrier {
  /** Host and port. */
  address: string;
  sipUrl: string;
  phonePort: number;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Kamailio on loopback, as the company that provides the trunk. */
export async function startCarrier(): Promise<Carrier> {
  const [port, phonePort] = [await freePort(HOST), await freePort('127.0.0.1')];
  const address = `${HOST}:${port}`;
  let running: { peer: PeerProcess; folder: string } | undefined;
  const carrier: Carrier = {
    address,
    sipUrl: `sip://agency:${encodeURIComponent('p@ss:word')}@${address}`,
    phonePort,
    async start() {
      const folder = await mkdtemp(join(tmpdir(), 'kamailio-'));
      const peer = startPeer(programPath('kamailio'), [
        ...['-DD', '-f', CONFIG, '-Y', folder, '-w', folder, '-A', `PHONE_PORT="${phonePort}"`],
        ...['-l', `udp:${address}`, '-l', `tcp:${address}`],
      ]);
      running = { peer, folder };
      (await peer.reach(HOST, port)).destroy();
    },
    async stop() {
      await running?.peer.stop();
      if (running) await rm(running.folder, { recursive: true, force: true });
    },
  };
  await carrier.start();
  return carrier;
}
