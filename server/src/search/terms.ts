import { fold, wordsOf } from '@home-care-crm/core/common/words';

const LONGEST_TERM = 60;
const MOST_WORDS = 6;
const MOST_PAIRED = 12;
const TYPED_NUMBER = /^[\d\s()+.\-–]+$/;

/** A number's last digits are found as the start of its reverse. */
const reversed = (digits: string): string => `#${[...digits].reverse().join('')}`;

const clipped = (words: string[]): string[] => words.map(word => word.slice(0, LONGEST_TERM));

/** Two common names together are rare, so each word is also indexed behind another's initial. */
const paired = (other: string, word: string): string => `${[...other][0]} ${word}`;

/** "O'Brien" is found by "o'brien", "brien" and "obrien". */
export function nameTerms(name: string): string[] {
  const words = [...new Set(clipped([...wordsOf(name), ...wordsOf(name.replace(/['’-]/g, ''))]))];
  const pairable = clipped(wordsOf(name)).slice(0, MOST_PAIRED);
  const pairs = pairable.flatMap(other =>
    words.flatMap(word =>
      word === other && pairable.indexOf(word) === pairable.lastIndexOf(word)
        ? []
        : [paired(other, word)],
    ),
  );
  return [...words, ...pairs];
}

export const emailTerm = (email: string): string => fold(email).slice(0, LONGEST_TERM);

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

const isNumeral = (word: string): boolean => /^\d+$/.test(word);

/** Each entry must be met, by a term that starts with any of its prefixes. The rarest is first. */
export function prefixesOf(query: string): string[][] {
  if (query.includes('@')) return [[emailTerm(query)]];
  const digits = TYPED_NUMBER.test(query) ? query.replace(/\D/g, '') : '';
  const words = digits ? [digits] : clipped(wordsOf(query).slice(0, MOST_WORDS));
  const [longest, other] = words
    .filter(word => !isNumeral(word))
    .sort((a, b) => b.length - a.length);
  const pair = longest && other ? [[paired(other, longest)]] : [];
  const eachWord = words.map(word =>
    // A national trunk prefix is no part of the stored number.
    isNumeral(word) ? [word, reversed(word.replace(/^0(?=\d{8})/, ''))] : [word],
  );
  return [...pair, ...eachWord];
}
