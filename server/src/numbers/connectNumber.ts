import type { Business } from '@home-care-crm/core/accounts/types';
import { PRACTICE_NUMBER } from '@home-care-crm/core/practice/schemas';
import { editBusiness } from '../accounts/records';
import { requirePhone } from '../contacts/edit';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { isOnRealLine } from './businessOnNumber';
import { listGivenNumbers } from './givenNumbers';
import { practiceLeft } from './hooks';
import { undoPracticeOptOuts } from './practiceOptOuts';

export function takePracticeNumber(tx: Tx): Promise<Business> {
  // Real texts would keep arriving, and the replies to them would silently go nowhere.
  if (isOnRealLine(tx.business)) {
    throw new Refusal(409, 'has_real_number', {
      en: 'An agency with a real number cannot go back to a practice one.',
      es: 'Una agencia con un número real no puede volver a uno de práctica.',
    });
  }
  return editBusiness(tx, { businessNumber: PRACTICE_NUMBER, line: 'practice' });
}

export async function connectGivenNumber(tx: Tx, typed: string): Promise<Business> {
  const { country, line } = tx.business;
  const businessNumber = requirePhone(typed, country, 'number');
  if (!(await listGivenNumbers(tx)).includes(businessNumber)) {
    throw new Refusal(422, 'number_not_given', {
      en: 'This number was not given to your agency. Ask whoever runs your server to add it.',
      es: 'Este número no se asignó a tu agencia. Pide a quien administra tu servidor que lo añada.',
    });
  }
  const business = await editBusiness(tx, {
    businessNumber,
    line: line === 'connector' ? line : 'carrier',
  });
  if (line === 'practice') {
    await undoPracticeOptOuts(tx);
    await practiceLeft.announce(tx);
  }
  return business;
}
