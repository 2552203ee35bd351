import type { Message } from '@home-care-crm/core/conversations/message';
import { positionOf } from '@home-care-crm/core/conversations/timeline';

// Only a range of a long thread is drawn. It slides as the reader nears either end of it.

/** Drawn before the first paint; the rest follows without blocking it. */
const SCREENFUL = 8;
const STEP = 15;
const MOST_DRAWN = 120;

/** Positions, both included. A null end reaches as far as what is loaded. */
interface DrawnRange {
  oldest: string | null;
  newest: string | null;
}

/** `items` are newest first, here and below. */
export function itemsIn(items: Message[], { oldest, newest }: DrawnRange): Message[] {
  const within = items.filter(item => {
    const position = positionOf(item);
    return position >= (oldest ?? position) && position <= (newest ?? position);
  });
  // A refetch may have dropped the part that was being read.
  return within.length > 0 ? within : items.slice(-STEP);
}

function between(items: Message[], newestIndex: number, oldestIndex: number): DrawnRange {
  const [newest, oldest] = [items[newestIndex], items[Math.min(oldestIndex, items.length - 1)]];
  return {
    newest: newest && newestIndex > 0 ? positionOf(newest) : null,
    oldest: oldest ? positionOf(oldest) : null,
  };
}

export function rangeAround(items: Message[], index: number): DrawnRange {
  return between(items, Math.max(0, index - SCREENFUL), index + SCREENFUL);
}

/** One step further, or null if nothing more is loaded that way. */
export function slideRange(
  items: Message[],
  drawn: Message[],
  towards: 'older' | 'newer',
): DrawnRange | null {
  const newestIndex = items.findIndex(item => item === drawn[0]);
  const oldestIndex = newestIndex + drawn.length - 1;
  if (towards === 'older') {
    const oldest = Math.min(oldestIndex + STEP, items.length - 1);
    const newest = Math.max(newestIndex, oldest - MOST_DRAWN + 1);
    return oldest > oldestIndex ? between(items, newest, oldest) : null;
  }
  const newest = Math.max(0, newestIndex - STEP);
  const oldest = Math.min(oldestIndex, newest + MOST_DRAWN - 1);
  return newest < newestIndex ? between(items, newest, oldest) : null;
}
