import type { Phrase } from '@home-care-crm/core/common/language';
import type { FieldProblems } from '@home-care-crm/core/common/validation';

interface RefusalExtras {
  fields?: FieldProblems;
  details?: Record<string, string>;
}

/** A request that the product turns down, with words that staff can be shown. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly phrase: Phrase,
    readonly extras: RefusalExtras = {},
  ) {
    super(phrase.en);
  }
}

/** Something the operator must mend. The command line prints it with no stack trace. */
export class SetupError extends Error {}

export const unauthorized = (): Refusal =>
  new Refusal(401, 'unauthorized', {
    en: 'Please sign in again.',
    es: 'Vuelve a iniciar sesión.',
  });

export const notAllowed = (): Refusal =>
  new Refusal(403, 'not_allowed', {
    en: 'Not allowed. Only an admin can do this.',
    es: 'No permitido. Solo un administrador puede hacerlo.',
  });

export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', {
    en: 'That was not found. It may have been deleted.',
    es: 'No se encontró. Puede que se haya eliminado.',
  });

export function badInput(fields: FieldProblems): Refusal {
  const summary = (language: keyof Phrase): string =>
    Object.entries(fields)
      .slice(0, 3)
      .map(([field, problem]) => (field ? `${field}: ` : '') + problem[language])
      .join(' ');
  return new Refusal(422, 'bad_input', { en: summary('en'), es: summary('es') }, { fields });
}
