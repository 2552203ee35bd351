import type { Socket } from 'socket.io';
import { SECOND } from '../clock';
import type { Actor, Authenticate, Context } from '../context';
import { inBatches } from '../database/batches';
import { Refusal } from '../errors';
import { errorBody, toRefusal } from '../http/errorAnswers';
import { checked } from '../http/route';
import type { Stop } from '../leases';
import { businessRoom, sessionRoom, userRoom } from './rooms';
import type { SocketEvent, StaffConnection } from './socketEvent';

const HEARTBEAT_MS = 10 * SECOND;

const actorOf = (socket: Socket): Actor => socket.data as Actor;

/** Also ends any socket whose sign-in was ended elsewhere, should word of that have been lost. */
async function beat(ctx: Context, sockets: Socket[]): Promise<void> {
  for (const batch of inBatches(sockets)) {
    const sessionIds = batch.map(socket => actorOf(socket).sessionId);
    const live = await ctx.db
      .selectFrom('sessions')
      .innerJoin('businesses', 'businesses.id', 'sessions.businessId')
      .select(['sessions.id', 'businesses.eventSeq'])
      .where('sessions.id', 'in', sessionIds)
      .execute();
    const seqBySession = new Map(live.map(({ id, eventSeq }) => [id, eventSeq]));
    for (const socket of batch) {
      const seq = seqBySession.get(actorOf(socket).sessionId);
      if (seq === undefined) socket.disconnect(true);
      else socket.emit('heartbeat', { seq });
    }
  }
}

async function answer(from: StaffConnection, event: SocketEvent, args: unknown[]): Promise<void> {
  let result: unknown;
  try {
    result = await event.handle(from, checked(event.payload, args[0]));
  } catch (error) {
    result = errorBody(toRefusal(error, from.ctx.log), 'en');
  }
  const acknowledge = args.at(-1);
  if (typeof acknowledge === 'function') (acknowledge as (result: unknown) => void)(result ?? {});
}

export function serveStaffSockets(
  ctx: Context,
  authenticate: Authenticate,
  events: SocketEvent[],
): Stop {
  const beatFor = (sockets: Socket[]): void =>
    void beat(ctx, sockets).catch((err: unknown) => ctx.log.warn({ err }, 'A heartbeat failed'));

  ctx.io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticate(ctx, typeof token === 'string' ? token : '').then(
      actor => {
        socket.data = actor;
        next();
      },
      (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
    );
  });

  ctx.io.on('connection', socket => {
    const actor = actorOf(socket);
    const { businessId, userId, sessionId } = actor;
    void socket.join([businessRoom(businessId), userRoom(userId), sessionRoom(sessionId)]);
    for (const event of events) {
      socket.on(event.name, (...args) => void answer({ ctx, actor, socket }, event, args));
    }
    beatFor([socket]);
  });

  const timer = setInterval(() => beatFor([...ctx.io.sockets.sockets.values()]), HEARTBEAT_MS);
  return () => clearInterval(timer);
}
