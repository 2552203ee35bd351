import { REFUSED_ENDING } from '@home-care-crm/core/practice/schemas';
import { readLineStates } from '../channels/lines/lineStates';
import { trunkLine } from '../channels/voice/trunkLine';
import type { VoiceLine } from '../channels/voice/voiceLine';
import type { Context } from '../platform/context';
import { getBusiness } from '../platform/database/owned';
import type { BusinessRow } from '../platform/database/tables/accounts';
import type { CallRow } from '../platform/database/tables/calls';
import { callRefusal, lineDown } from './refusals';

const done = (): Promise<void> => Promise.resolve();

/** A practice call is only its row, which the Practice phone watches and changes. */
const practiceLine: VoiceLine = {
  dial: ({ to }) => Promise.resolve(to.endsWith(REFUSED_ENDING) ? 'bad_number' : null),
  answer: () => Promise.resolve(true),
  press: done,
  release: done,
  hangUp: done,
};

export function lineFor(ctx: Context, { practice }: Pick<CallRow, 'practice'>): VoiceLine {
  return practice ? practiceLine : trunkLine(ctx);
}

/** The business, if it can make calls now. */
export async function requireWorkingLine(ctx: Context, businessId: string): Promise<BusinessRow> {
  const business = await getBusiness({ db: ctx.db, businessId });
  const { voice } = await readLineStates(ctx, business);
  if (voice === null) throw callRefusal('no_business_number');
  if (voice !== 'up') throw lineDown(voice);
  return business;
}
