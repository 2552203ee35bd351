import { wordsOf } from '@home-care-crm/core/common/words';

const LONGEST_TERM = 60;
const MOST_WORDS = 6;
const TYPED_NUMBER = /^[\d\s()+.\-–]+$/;

/** A number's last digits are found as the start of its reverse. */
const reversed = (digits: string): string => `#${[...digits].reverse().join('')}`;

const clipped = (words: string[]): string[] => words.map(word => word.slice(0, LONGEST_TERM));

/** "O'Brien" is found by "o'brien", "brien" and "obrien". */
export function nameTerms(name: string): string[] {
  return clipped([...wordsOf(name), ...wordsOf(name.replace(/['’-]/g, ''))]);
}

/** A number is found from its start, with or without a country code, and from its end. */
export function numberTerms(address: string): string[] {
  if (!TYPED_NUMBER.test(address)) return nameTerms(address);
  const digits = address.replace(/\D/g, '');
  return [digits, digits.slice(-10), digits.slice(-7), reversed(digits)];
}

export const SHORTEST_PREFIX = 3;

export const messageTerms = (text: string): string[] => [...new Set(clipped(wordsOf(text)))];

/** What to look for in messages: nothing, until one word has three letters. */
export function soughtWords(query: string): string[] {
  const words = messageTerms(query).slice(0, MOST_WORDS);
  return words.some(word => word.length >= SHORTEST_PREFIX) ? words : [];
}

/** Indexed with each message, so that a small business never wades through a large one's. */
export const businessTerm = (businessId: string): string => `§${businessId.replaceAll('-', '')}`;

/** Each entry must be met, by a term that starts with any of its prefixes. */
export function prefixesOf(query: string): string[][] {
  const digits = TYPED_NUMBER.test(query) ? query.replace(/\D/g, '') : '';
  const words = digits ? [digits] : clipped(wordsOf(query).slice(0, MOST_WORDS));
  return words.map(word =>
    // A national trunk prefix is no part of the stored number.
    /^\d+$/.test(word) ? [word, reversed(word.replace(/^0(?=\d{8})/, ''))] : [word],
  );
}
