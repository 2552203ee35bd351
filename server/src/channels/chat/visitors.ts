import type { FastifyRequest } from 'fastify';
import { findIdentity, type IdentityKey } from '../../contacts/identities';
import type { BusinessScope } from '../../platform/database/owned';
import type { IdentityRow } from '../../platform/database/tables/contacts';
import { Refusal } from '../../platform/errors';
import { digestOf } from '../../platform/ids';

export const WIDGET_SOURCE = 'widget';

/** The widget makes the token, so that a first message whose answer was lost can be repeated. */
const TOKEN = /^[\w-]{32,128}$/;

const unknownVisitor = (): Refusal =>
  new Refusal(401, 'unknown_visitor', {
    en: 'This chat has ended. Start a new one.',
    es: 'Este chat terminó. Inicia uno nuevo.',
  });

export const tokenOf = ({ headers }: FastifyRequest): string =>
  headers.authorization?.replace(/^Bearer /i, '') ?? '';

/** Only the token says who a visitor is, never a name or number that they type. */
export function visitorKey(token: string): IdentityKey {
  if (!TOKEN.test(token)) throw unknownVisitor();
  return { kind: 'chat', source: WIDGET_SOURCE, address: digestOf(token) };
}

export async function requireVisitor(scope: BusinessScope, token: string): Promise<IdentityRow> {
  const visitor = await findIdentity(scope, visitorKey(token));
  if (!visitor) throw unknownVisitor();
  return visitor;
}
