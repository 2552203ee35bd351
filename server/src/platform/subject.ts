import type { FastifyInstance } from 'fastify';
import type { Context, Reaction, Transport } from './context';
import type { Route } from './http/route';
import type { Job } from './jobs/job';
import type { Stop } from './leases';
import type { SocketEvent } from './realtime/socketEvent';

/** What one folder adds to the server. */
export interface Subject {
  routes?: Route[];
  socketEvents?: SocketEvent[];
  jobs?: Job[];
  reactions?: Reaction[];
  transports?: Transport[];
  /** For pages and files, which are no part of the API. */
  serveFiles?(http: FastifyInstance, ctx: Context): Promise<void> | void;
  /** Reads the subject's own settings and starts its background work. */
  start?(ctx: Context): Promise<Stop | void> | Stop | void;
}
