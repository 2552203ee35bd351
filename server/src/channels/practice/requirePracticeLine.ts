import type { BusinessRow } from '../../platform/database/tables/accounts';
import { Refusal } from '../../platform/errors';

export function requirePracticeLine({ line }: BusinessRow): void {
  if (line === 'practice') return;
  throw new Refusal(403, 'not_on_practice', {
    en: 'The Practice phone works only while the business is on a practice number.',
    es: 'El teléfono de práctica solo funciona con un número de práctica.',
  });
}
