import type { Business } from '@home-care-crm/core/accounts/types';
import type { Agency } from '../../../scripts/support/agency';
import { giveNumber } from '../../src/numbers/givenNumbers';
import type { TestServer } from './testServer';

/** What the operator and then the admin do. A number can be given once on each server. */
export async function connectRealNumber(
  server: TestServer,
  { admin, api }: Agency,
  number: string,
): Promise<Business> {
  await giveNumber(server.ctx.db, number, admin.email);
  return api.post<Business>('/business/number', { number });
}
