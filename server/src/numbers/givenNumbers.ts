import { readPhone } from '@home-care-crm/core/contacts/phone';
import { parsePhoneNumberWithError } from 'libphonenumber-js';
import type { Db } from '../platform/database/db';
import type { BusinessScope } from '../platform/database/owned';
import { SetupError } from '../platform/errors';

const MOST_LISTED = 200;

/** The operator's act. Returns the number as E.164 and the name of the business that has it. */
export async function giveNumber(
  db: Db,
  typed: string,
  adminEmail: string,
): Promise<{ number: string; businessName: string }> {
  const business = await db
    .selectFrom('users')
    .innerJoin('businesses', 'businesses.id', 'users.businessId')
    .select(['businesses.id', 'businesses.name', 'businesses.country'])
    .where('email', '=', adminEmail.trim().toLowerCase())
    .where('role', '=', 'admin')
    .executeTakeFirst();
  if (!business) throw new SetupError(`No admin signs in as ${adminEmail}.`);
  const number = readPhone(typed, business.country);
  if (!number) throw new SetupError(`${typed} is not a whole phone number, like +12025550100.`);

  const { nationalNumber: national } = parsePhoneNumberWithError(number);
  const holder = await db
    .insertInto('givenNumbers')
    .values({ number, national, businessId: business.id })
    .onConflict(conflict => conflict.column('number').doUpdateSet({ national }))
    .returning('businessId')
    .executeTakeFirstOrThrow();
  if (holder.businessId !== business.id) {
    throw new SetupError(`${number} was already given to another business.`);
  }
  return { number, businessName: business.name };
}

export async function listGivenNumbers({ db, businessId }: BusinessScope): Promise<string[]> {
  const rows = await db
    .selectFrom('givenNumbers')
    .select('number')
    .where('businessId', '=', businessId)
    .orderBy('number')
    .limit(MOST_LISTED)
    .execute();
  return rows.map(row => row.number);
}
