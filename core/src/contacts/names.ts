import { wordsOf } from '../common/words';

const GENERATIONS = ['jr', 'sr', 'ii', 'iii', 'iv', 'junior', 'senior'];

const partsOf = (name: string): string[] => wordsOf(name.replace(/['’]/g, ''));
const generationOf = (parts: string[]): string | undefined =>
  parts.slice(1).find(part => GENERATIONS.includes(part));

const abbreviates = (one: string, other: string): boolean =>
  one[0] === other[0] && Math.min(one.length, other.length) === 1;

/**
 * Whether one name could be a shorter way to write the other: "Dana W.", "D. Whitlock" and
 * "Whitlock, Dana" are all like "Dana M. Whitlock". A father and his "Jr." are not alike.
 */
export function namesAlike(one: string, other: string): boolean {
  const [fewer = [], more = []] = [one, other].map(partsOf).sort((a, b) => a.length - b.length);
  if (generationOf(fewer) !== generationOf(more)) return false;
  const unused = [...more];
  const take = (fits: (part: string) => boolean): boolean => {
    const at = unused.findIndex(fits);
    if (at >= 0) unused.splice(at, 1);
    return at >= 0;
  };
  const unmatched = fewer.filter(part => !take(candidate => candidate === part));
  return (
    unmatched.length < fewer.length &&
    unmatched.every(part => take(candidate => abbreviates(part, candidate)))
  );
}
