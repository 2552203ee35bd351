import type { InviteFilter } from '@home-care-crm/core/reviews/schemas';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

interface Choices {
  list: 'invites' | 'reviews';
  status?: InviteFilter;
  rating?: number;
  /** Undefined while the search field is put away. */
  search?: string;
}

export interface ResultsView extends Choices {
  q: string | undefined;
  change: (change: Partial<Choices>) => void;
}

/** Which list the Reviews tab shows, and how it is narrowed. */
export function useResultsView(): ResultsView {
  const [choices, setChoices] = useState<Choices>({ list: 'invites' });
  const [q] = useDebounce(choices.search?.trim() ?? '', 200);
  return {
    ...choices,
    q: q || undefined,
    change: change => setChoices(before => ({ ...before, ...change })),
  };
}
