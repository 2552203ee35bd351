import { wordsOf } from '@home-care-crm/core/common/words';

/** Whether every typed word begins some word of the text, whatever the case and accents. */
export function matchesWords(text: string, typed: string): boolean {
  const words = wordsOf(text);
  return wordsOf(typed).every(start => words.some(word => word.startsWith(start)));
}
