import { LIMITS } from '@home-care-crm/core/common/limits';
import type { Candidate, CandidateCounts } from '@home-care-crm/core/reviews/invites';
import type { CandidateFilter } from '@home-care-crm/core/reviews/schemas';
import { t } from 'i18next';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { toast } from '../../components/common/Toasts';
import type { PagedQuery } from '../usePagedQuery';
import { useCandidateCounts, useCandidates, useWholeList } from './useCandidates';

type PickerList = CandidateFilter['list'] | 'selected';

export interface Picker {
  list: PickerList;
  showList: (list: PickerList) => void;
  tag: string | undefined;
  setTag: (tag: string | undefined) => void;
  search: string;
  setSearch: (search: string) => void;
  counts: CandidateCounts | undefined;
  candidates: PagedQuery<Candidate>;
  chosen: string[];
  toggle: (contactId: string) => void;
  /** Everyone in view is chosen already. */
  allChosen: boolean;
  chooseAll: () => void;
  clear: () => void;
}

/** The lists that people are chosen from. A choice lasts from one list or search to the next. */
export function usePicker(preselected: string[] = []): Picker {
  const [chosen, setChosen] = useState(preselected.slice(0, LIMITS.invitesPerRequest));
  const [shown, setShown] = useState<PickerList | null>(chosen.length > 0 ? 'selected' : null);
  const [tag, setTag] = useState<string>();
  const [search, setSearch] = useState('');
  const [q] = useDebounce(search.trim(), 200);
  const counts = useCandidateCounts();
  const wholeList = useWholeList();

  if (!shown && !counts.isPending) setShown(counts.data?.ready === 0 ? 'all' : 'ready');
  // Someone who is searched for must be found, if only to show why they cannot be asked.
  const widened = search.trim() !== '' && (shown === 'ready' || shown === 'selected');
  const list = widened ? 'all' : (shown ?? 'ready');
  const filter = { list: list === 'selected' ? 'all' : list, tag, q: q || undefined };
  const candidates = useCandidates(filter, shown !== null || counts.isPaused);

  function choose(adding: string[], more = false): void {
    const count = LIMITS.invitesPerRequest;
    if (more || new Set([...chosen, ...adding]).size > count) {
      toast(t('reviews.ask.most', { count }), { tone: 'warning' });
    }
    setChosen(ids => [...new Set([...ids, ...adding])].slice(0, count));
  }

  const inView = candidates.items.every(({ id }) => chosen.includes(id));
  return {
    list,
    showList: next => {
      setShown(next);
      if (next === 'ready' || next === 'selected') setSearch('');
    },
    tag,
    setTag: next => {
      setTag(next);
      if (shown === 'selected') setShown('all');
    },
    search,
    setSearch,
    counts: counts.data,
    candidates,
    chosen,
    toggle: id =>
      chosen.includes(id) ? setChosen(ids => ids.filter(other => other !== id)) : choose([id]),
    allChosen:
      chosen.length > 0 &&
      (list === 'selected' || inView || chosen.length === LIMITS.invitesPerRequest),
    chooseAll: () =>
      wholeList.mutate(
        { ...filter, q: search.trim() || undefined },
        { onSuccess: all => choose(all.contactIds, all.more) },
      ),
    clear: () => {
      setChosen([]);
      if (shown === 'selected') setShown('all');
    },
  };
}
