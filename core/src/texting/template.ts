import type { Language } from '../common/language';
import type { Contact } from '../contacts/types';

const PLACEHOLDER = /\{([^{}]*)\}/g;
const TITLE = /^(mr|mrs|ms|miss|mx|dr|dra|sr|sra|srta)\.?$/i;
const STAND_IN_NAME: Record<Language, string> = { en: 'there', es: '' };

export function placeholdersIn(template: string): string[] {
  return Array.from(template.matchAll(PLACEHOLDER), ([, name = '']) => name);
}

/** Never a number: someone with no name is "there", as in "Hi there". */
export function firstNameOf(contact: Pick<Contact, 'name' | 'named' | 'language'>): string {
  const givenNames = /^[^\s,]+,\s*(\p{L}.*)$/u.exec(contact.name)?.[1] ?? contact.name;
  const first = givenNames.split(/[\s,]+/).find(word => !TITLE.test(word));
  return contact.named && first && /^\p{L}/u.test(first) ? first : STAND_IN_NAME[contact.language];
}

/** Fills in one pass, so braces in a value stay text. An empty value takes its space along. */
export function fillTemplate(template: string, values: Record<string, string>): string {
  const known = new Map(Object.entries(values));
  return template.replace(
    new RegExp(`( ?)${PLACEHOLDER.source}`, 'g'),
    (whole: string, space: string, name: string) => {
      const value = known.get(name);
      return value === undefined ? whole : value && space + value;
    },
  );
}
