import { LIMITS } from '@home-care-crm/core/common/limits';
import { Server as SocketServer } from 'socket.io';
import { systemClock, type Clock } from './clock';
import type { Context, Transport } from './context';
import { openStore } from './database/open';
import { createLog, type Log } from './log';
import type { Settings } from './settings';
import type { Subject } from './subject';
import { createWriter } from './writes';

export interface ContextOptions {
  settings: Settings;
  clock?: Clock;
  log?: Log;
  /** Take the place of the subjects' transports of the same name. */
  transports?: Transport[];
}

export function localOrigin(host: string, port: number): string {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

export async function createContext(
  { settings, clock = systemClock, log = createLog(), transports = [] }: ContextOptions,
  subjects: Subject[],
): Promise<Context> {
  const allTransports = [...subjects.flatMap(subject => subject.transports ?? []), ...transports];
  const ctx: Context = {
    ...(await openStore(settings, log)),
    settings,
    clock,
    log,
    // Sockets carry a token and no cookie, so other sites, such as the chat's, may connect.
    io: new SocketServer({
      serveClient: false,
      maxHttpBufferSize: LIMITS.jsonBytes,
      cors: { origin: '*' },
    }),
    origin: settings.publicUrl ?? localOrigin(settings.host, settings.port),
    transports: Object.fromEntries(allTransports.map(transport => [transport.name, transport])),
    reactions: new Map(),
    write: createWriter(() => ctx),
  };
  for (const reaction of subjects.flatMap(subject => subject.reactions ?? [])) {
    const earlier = ctx.reactions.get(reaction.hook) ?? [];
    ctx.reactions.set(reaction.hook, [...earlier, reaction.run]);
  }
  return ctx;
}
