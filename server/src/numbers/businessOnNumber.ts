import type { Db } from '../platform/database/db';
import type { BusinessRow } from '../platform/database/tables/accounts';

/** The business that was given a number, however the carrier spells it. It may still be in practice. */
export async function businessGiven(db: Db, dialled: string): Promise<BusinessRow | undefined> {
  const digits = dialled.replace(/\D/g, '').replace(/^0+/, '');
  const holders = db
    .selectFrom('givenNumbers')
    .innerJoin('businesses', 'businesses.id', 'givenNumbers.businessId')
    .selectAll('businesses')
    .limit(2);
  const whole = await holders.where('number', '=', `+${digits}`).executeTakeFirst();
  if (whole || dialled.startsWith('+')) return whole;
  // Two countries can share a national number, and a guess could show one agency another's text.
  const national = await holders.where('national', '=', digits).execute();
  return national.length === 1 ? national[0] : undefined;
}

export const isOnRealLine = ({ line }: BusinessRow): boolean =>
  line !== null && line !== 'practice';

/** A number that a business has moved on from still reaches it. */
export async function businessOnNumber(db: Db, dialled: string): Promise<BusinessRow | undefined> {
  const business = await businessGiven(db, dialled);
  return business && isOnRealLine(business) ? business : undefined;
}
