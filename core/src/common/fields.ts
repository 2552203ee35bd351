import { number, object, string, type StringSchema } from 'yup';
import type { Phrase } from './language';
import { LIMITS } from './limits';

const BAD_EMAIL: Phrase = {
  en: 'Enter an e-mail address like name@example.com.',
  es: 'Escribe un correo como nombre@ejemplo.com.',
};
const BAD_TIME: Phrase = {
  en: 'Give the time in ISO 8601, like 2027-01-06T14:30:00Z.',
  es: 'Indica la hora en ISO 8601, como 2027-01-06T14:30:00Z.',
};

/** yup's own `trim` and `lowercase` throw on a value that is not a string. */
export function tidied(schema: StringSchema, tidy: (text: string) => string): StringSchema {
  return schema.transform((value: unknown) => (typeof value === 'string' ? tidy(value) : value));
}

/** PostgreSQL cannot store NUL. */
export const withoutNul = (text: string): string => text.replaceAll('\0', '');

export function textField(longest: number = LIMITS.nameCharacters): StringSchema {
  return tidied(string(), text => withoutNul(text).trim()).max(longest);
}

export const idField = (): StringSchema => textField(200);

export function emailField(): StringSchema {
  return tidied(textField(254), text => text.toLowerCase()).email(BAD_EMAIL);
}

/** `Date` would read 30 February as 2 March. */
const isRealTime = (time: string): boolean =>
  Date.parse(time) >= 0 && new Date(time.slice(0, 10)).getUTCDate() === Number(time.slice(8, 10));

export function timeField(): StringSchema {
  return string()
    .datetime({ allowOffset: true, message: BAD_TIME })
    .test('real-time', BAD_TIME, value => value == null || isRealTime(value));
}

export const pageQuerySchema = object({
  limit: number().integer().min(1).max(LIMITS.largestPage).default(LIMITS.defaultPage),
  cursor: textField(2000),
});

export interface PageQuery {
  limit: number;
  cursor?: string;
}
