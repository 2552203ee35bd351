import type { SignUpInput } from '@home-care-crm/core/accounts/schemas';
import type { Context } from '../platform/context';
import type { UserRow } from '../platform/database/tables/accounts';
import { newId } from '../platform/ids';
import { hashPassword } from './passwords';
import { createUser } from './users';

/** Creates a business and returns its first admin. */
export async function signUp(ctx: Context, input: SignUpInput): Promise<UserRow> {
  const { email, displayName, businessName: name, timeZone, country = 'US' } = input;
  const passwordHash = await hashPassword(input.password);
  const businessId = newId();
  const createdAt = ctx.clock.now();
  return ctx.db.transaction().execute(async db => {
    await db
      .insertInto('businesses')
      .values({ id: businessId, name, timeZone, country, eventSeq: 0, nextPacedAt: 0, createdAt })
      .execute();
    return createUser(
      db,
      { businessId, email, displayName, role: 'admin', passwordHash },
      createdAt,
    );
  });
}
