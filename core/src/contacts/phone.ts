import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

/** A number in any usual spelling as E.164, or null if it cannot be a whole number. */
export function readPhone(typed: string, country: string): string | null {
  const local = parsePhoneNumberFromString(typed, country as CountryCode);
  if (local?.isValid()) return local.number;
  // Carriers send international numbers without their plus sign.
  const international = /^\d{11,15}$/.test(typed) ? parsePhoneNumberFromString(`+${typed}`) : null;
  if (international?.isValid()) return international.number;
  return local?.isPossible() ? local.number : null;
}

/** A number as people in `country` write it. A short code or sender name stays as it is. */
export function formatPhone(phone: string, country: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) return phone;
  const home = parsePhoneNumberFromString(parsed.nationalNumber, country as CountryCode);
  return home?.number === parsed.number ? parsed.formatNational() : parsed.formatInternational();
}
