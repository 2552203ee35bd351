import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

export interface PeerProcess {
  /** Connects to its port as soon as it listens. */
  reach(host: string, port: number): Promise<Socket>;
  stop(): Promise<void>;
}

async function isFree(host: string, port: number): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
    return true;
  } catch {
    return false;
  } finally {
    await new Promise(resolve => server.close(resolve));
  }
}

/** Below the ports that the system hands out, and with the next one free too: baresip takes both. */
export async function freePort(host: string): Promise<number> {
  const port = 10_000 + 2 * randomInt(5000);
  return (await isFree(host, port)) && (await isFree(host, port + 1)) ? port : freePort(host);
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
