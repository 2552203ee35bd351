import {
  formatIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { readPhone } from '../contacts/phone';

export const RING_SECONDS = 25;
export const GREETING_SECONDS = 60;
export const VOICEMAIL_SECONDS = 120;
export const CALL_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '*', '0', '#'] as const;
export type CallKey = (typeof CALL_KEYS)[number];

/** Emergency and crisis lines in common use. None is a whole number anywhere, so one list serves. */
const EMERGENCY = new Set('911 988 112 999 000 111 110 119 113 123 190 192 15 17 18'.split(' '));

/** These go to the phone's own dialer: only the phone can tell responders where it is. */
export function emergencyNumberIn(typed: string): string | null {
  const digits = typed.replace(/[\s().+-]/g, '');
  // Habits from long distance and office phones: a 1 or a 9 first.
  return EMERGENCY.has(digits) ? digits : (/^[19](911|988)$/.exec(digits)?.[1] ?? null);
}

/** Countries share calling codes, so a +1 number in Jamaica is abroad for a US business. */
export function isAbroad(phone: string, country: string): boolean {
  const countries = parsePhoneNumberFromString(phone)?.getPossibleCountries() ?? [];
  return !countries.includes(country as CountryCode);
}

export function canBeDialled(typed: string, country: string): boolean {
  return emergencyNumberIn(typed) !== null || readPhone(typed, country) !== null;
}

/** The keys pressed so far, spaced as a number would be. */
export function asDialled(typed: string, country: string): string {
  return /[*#]/.test(typed) ? typed : formatIncompletePhoneNumber(typed, country as CountryCode);
}
