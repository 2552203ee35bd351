import type { Message } from '@home-care-crm/core/conversations/message';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import type { Agency, Person } from '../../../scripts/support/agency';
import type { Access } from '../../src/platform/http/route';
import type { TestServer } from '../support/testServer';

/** Another business, with a colleague and one answered text. */
export interface Neighbour extends Agency {
  colleague: Person;
  thread: Thread;
  message: Message;
  server: TestServer;
}

export interface Attempt {
  path: string;
  body?: unknown;
}

export interface RouteCase {
  access: Access;
  /**
   * Well-formed requests that name the neighbour's records, sent by `own`'s admin. Each must answer
   * 404. Required of a signed-in route with an id in its path; give it for ids in a body too.
   */
  trespass?(neighbour: Neighbour, own: Neighbour): Attempt[] | Promise<Attempt[]>;
}

/** By method and URL, as in `GET /threads/:id`. */
export type RouteCases = Record<string, RouteCase>;

export const PUBLIC: RouteCase = { access: 'public' };
export const STAFF: RouteCase = { access: 'staff' };
export const ADMIN: RouteCase = { access: 'admin' };
