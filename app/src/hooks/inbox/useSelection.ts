import { LIMITS } from '@home-care-crm/core/common/limits';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { t } from 'i18next';
import { useState } from 'react';
import { toast } from '../../components/common/Toasts';

export interface Selection {
  /** Only rows that are still listed, so that an action never reaches one out of sight. */
  threads: Thread[];
  toggle: (thread: Thread) => void;
  selectAll: () => void;
  clear: () => void;
}

export function useSelection(rows: Thread[], listId: string): Selection {
  const [chosen, setChosen] = useState({ listId, ids: new Set<string>() });
  if (chosen.listId !== listId) setChosen({ listId, ids: new Set() });
  const threads = rows.filter(row => chosen.ids.has(row.id));

  function choose(wanted: Thread[]): void {
    const count = LIMITS.largestPage;
    if (wanted.length > count) toast(t('inbox.selection.most', { count }), { tone: 'warning' });
    setChosen({ listId, ids: new Set(wanted.slice(0, count).map(row => row.id)) });
  }

  return {
    threads,
    toggle: thread => {
      const others = threads.filter(row => row.id !== thread.id);
      choose(others.length < threads.length ? others : [...threads, thread]);
    },
    selectAll: () => choose(rows),
    clear: () => choose([]),
  };
}
