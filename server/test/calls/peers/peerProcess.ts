import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

export interface PeerProcess {
  /** Connects to its port as soon as it listens. */
  reach(host: string, port: number): Promise<Socket>;
  stop(): Promise<void>;
}

export async function freePort(host: string): Promise<number> {
  const server = createServer();
  await once(server.listen(0, host), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function startPeer(program: string, args: string[]): PeerProcess {
  // A group of its own, so that its workers end with it.
  const child = spawn(program, args, { detached: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;
  const kill = (): void => {
    if (child.pid !== undefined && isRunning()) process.kill(-child.pid, 'SIGKILL');
  };
  process.once('exit', kill);

  return {
    async reach(host, port) {
      while (isRunning()) {
        const socket = connect(port, host);
        try {
          await once(socket, 'connect');
          return socket;
        } catch {
          await delay(25);
        }
      }
      throw new Error(`${program} stopped:\n${output}`);
    },
    async stop() {
      process.off('exit', kill);
      kill();
      await closed;
    },
  };
}
