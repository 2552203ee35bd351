import type { User } from '../accounts/types';
import { fold } from '../common/words';

type Colleague = Pick<User, 'id' | 'displayName'>;

export interface Mention {
  start: number;
  end: number;
  /** Several, when colleagues share the name that was written. */
  userIds: string[];
}

/** An @ inside a word belongs to an e-mail address. */
const AT_SIGN = /(?<![\p{L}\p{N}])@/gu;
const BEING_TYPED = /(?<![\p{L}\p{N}])@([\p{L}'’.-]*)$/u;

const givenName = ({ displayName }: Colleague): string => displayName.split(/\s/, 1).join('');

function startsWithName(text: string, name: string): boolean {
  const wordGoesOn = /^[\p{L}\p{N}]/u.test(text.slice(name.length));
  return !wordGoesOn && fold(text.slice(0, name.length)) === fold(name);
}

/** Each "@Priya" or "@Priya Shah" in a note, whatever its case and accents. */
export function mentionsIn(note: string, staff: Colleague[]): Mention[] {
  const names = staff.flatMap(user =>
    [...new Set([user.displayName, givenName(user)])].map(name => ({ name, id: user.id })),
  );
  const longestName = Math.max(0, ...names.map(({ name }) => name.length));
  return Array.from(note.matchAll(AT_SIGN)).flatMap(({ index: start }) => {
    const rest = note.slice(start + 1, start + 2 + longestName);
    const fitting = /^[\p{L}\p{N}]/u.test(rest)
      ? names.filter(({ name }) => startsWithName(rest, name))
      : [];
    const length = Math.max(0, ...fitting.map(({ name }) => name.length));
    const userIds = fitting.filter(({ name }) => name.length === length).map(({ id }) => id);
    return length > 0 ? [{ start, end: start + 1 + length, userIds }] : [];
  });
}

/** The letters after an @ with which the text ends, or null if it does not end in a mention. */
export function mentionBeingTyped(textBeforeCursor: string): string | null {
  return BEING_TYPED.exec(textBeforeCursor.slice(-60))?.[1] ?? null;
}

/** The shortest name that means only this colleague. */
export function mentionNameOf(user: Colleague, staff: Colleague[]): string {
  const namesakes = staff.filter(other => fold(givenName(other)) === fold(givenName(user)));
  return namesakes.length > 1 ? user.displayName : givenName(user);
}
