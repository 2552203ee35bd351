import { fold } from '../common/words';

/** "North" and "north" are one tag. */
export const tagKey = (tag: string): string => fold(tag).slice(0, 200);

/** Keeps the first spelling of each. */
export function distinctTags(tags: string[]): string[] {
  const keys = tags.map(tagKey);
  return tags.filter((_tag, index) => keys.indexOf(keys[index] ?? '') === index);
}
