import { fold, wordsOf } from '../common/words';

/** Parts of a name that name nobody. */
const FILLERS = new Set([
  'mr',
  'mrs',
  'ms',
  'miss',
  'dr',
  'sr',
  'sra',
  'jr',
  'de',
  'del',
  'la',
  'los',
  'the',
  'and',
  'of',
]);

/** The words of a public reply that are part of one of these names, as the reply spells them. */
export function namesIn(reply: string, names: string[]): string[] {
  const telling = new Set(
    names.flatMap(wordsOf).filter(word => /^\p{L}{2}/u.test(word) && !FILLERS.has(word)),
  );
  const written = reply.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...new Set(written.filter(word => telling.has(fold(word))))];
}
