import { wordsOf } from '../common/words';

const isInitialOf = (letter: string, word: string): boolean =>
  letter.length === 1 && word.startsWith(letter);

/** The words of a name that are more than an initial. */
export const wholeWordsOf = (name: string): string[] =>
  wordsOf(name).filter(word => word.length > 1);

function fitsWithin(shorter: string[], longer: string[]): boolean {
  const unused = [...longer];
  const take = (fits: (word: string) => boolean): boolean => {
    const index = unused.findIndex(fits);
    return index >= 0 && unused.splice(index, 1).length > 0;
  };
  const abridged = shorter.filter(word => word.length === 1 || !take(other => other === word));
  return (
    abridged.length < shorter.length &&
    abridged.every(word => take(other => isInitialOf(word, other) || isInitialOf(other, word)))
  );
}

/**
 * Whether a review's signature, such as "Dana W." or "P. Raman", could stand for a name. One whole
 * word must agree, and the rest of the shorter name must agree at least by initial.
 */
export function couldBeSignedBy(signature: string, name: string): boolean {
  const [signed, known] = [wordsOf(signature), wordsOf(name)];
  if (Math.min(signed.length, known.length) === 1) return signed[0] === known[0];
  return signed.length <= known.length ? fitsWithin(signed, known) : fitsWithin(known, signed);
}
