import type { User } from '@home-care-crm/core/accounts/types';
import { fold, wordsOf } from '@home-care-crm/core/common/words';
import { mentionBeingTyped, mentionNameOf } from '@home-care-crm/core/conversations/mentions';
import { useState } from 'react';
import { useAccount } from '../useAccount';
import { useStaff } from '../useStaff';

const MOST_OFFERED = 4;
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export interface MentionPicker {
  offered: User[];
  selected: User | undefined;
  pick: (user: User) => void;
  /** Returns true if it took the key. */
  onKey: (key: string) => boolean;
}

/** Offers colleagues while an @name is being typed in a note. */
export function useMentionPicker(
  note: string,
  cursor: number,
  onChange: (note: string) => void,
): MentionPicker {
  const { user: self } = useAccount();
  const { data: staff = [] } = useStaff();
  const [moved, setMoved] = useState({ note, steps: 0, dismissed: false });
  const { steps, dismissed } = moved.note === note ? moved : { steps: 0, dismissed: false };

  const typed = dismissed ? null : mentionBeingTyped(note.slice(0, cursor));
  const fits = ({ id, displayName }: User): boolean =>
    id !== self.id &&
    typed !== null &&
    [fold(displayName), ...wordsOf(displayName)].some(word => word.startsWith(fold(typed)));
  const offered = staff.filter(fits).slice(0, MOST_OFFERED);
  const selected = offered.at(steps % offered.length);

  function pick(user: User): void {
    const before = note.slice(0, cursor - (typed?.length ?? 0));
    const completed = `${before}${mentionNameOf(user, staff)} ${note.slice(cursor).trimStart()}`;
    setMoved({ note: completed, steps: 0, dismissed: true });
    onChange(completed);
  }

  function onKey(key: string): boolean {
    const step = STEPS[key];
    if (!selected) return false;
    if (key === 'Enter' || key === 'Tab') pick(selected);
    else if (key === 'Escape') setMoved({ note, steps, dismissed: true });
    else if (step) setMoved({ note, steps: steps + step, dismissed });
    else return false;
    return true;
  }

  return { offered, selected, pick, onKey };
}
