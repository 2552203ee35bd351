import type { Account, Business, User } from '@home-care-crm/core/accounts/types';
import { isoTime } from '../platform/clock';
import type { Tx } from '../platform/context';
import { getBusiness, getOwned, type BusinessScope } from '../platform/database/owned';
import type { BusinessRow, UserRow } from '../platform/database/tables/accounts';
import { changeBusiness } from '../platform/writes';

export function presentUser(row: UserRow): User {
  const { id, businessId, email, displayName, role, pushToken, language } = row;
  return { id, businessId, email, displayName, role, pushToken, language };
}

export function presentBusiness(row: BusinessRow): Business {
  const { id, name, timeZone, country, businessNumber, line, reviewLink } = row;
  const createdAt = isoTime(row.createdAt);
  return { id, name, timeZone, country, businessNumber, line, reviewLink, createdAt };
}

export async function readAccount(scope: BusinessScope, userId: string): Promise<Account> {
  return {
    user: presentUser(await getOwned(scope, 'users', userId)),
    business: presentBusiness(await getBusiness(scope)),
  };
}

/** Changes what staff can see of their business, and tells them. */
export async function editBusiness(tx: Tx, change: Partial<BusinessRow>): Promise<Business> {
  await changeBusiness(tx, change);
  tx.emit('records:changed', { key: ['account'] });
  tx.emit('records:changed', { key: ['reply-targets'] });
  return presentBusiness(tx.business);
}

export async function editUser(tx: Tx, userId: string, change: Partial<UserRow>): Promise<User> {
  const user = { ...(await getOwned(tx, 'users', userId)), ...change };
  await tx.db.updateTable('users').set(user).where('id', '=', userId).execute();
  tx.emit('records:changed', { key: ['account'] });
  tx.emit('records:changed', { key: ['staff'] });
  return presentUser(user);
}
