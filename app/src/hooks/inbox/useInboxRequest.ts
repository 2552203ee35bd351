import type { InboxView } from '@home-care-crm/core/conversations/inboxView';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { InboxRequest } from '../../services/inbox/inboxCache';

const TYPING_PAUSE_MS = 150;

export const FIRST_VIEW: InboxView = { filter: 'all', status: 'open' };

/** Whether anything behind the filter button is on. */
export const isNarrowed = ({ status, channel, type }: InboxView): boolean =>
  status !== 'open' || Boolean(channel ?? type);

export interface InboxChoices {
  view: InboxView;
  setView: (view: InboxView) => void;
  typed: string;
  setTyped: (typed: string) => void;
  /** The search if there is one, which looks past every filter; otherwise the view. */
  request: InboxRequest;
}

export function useInboxRequest(): InboxChoices {
  const [view, setView] = useState(FIRST_VIEW);
  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const q = typed.trim() && settled;
  const request = useMemo(() => (q ? { q } : view), [q, view]);
  return { view, setView, typed, setTyped, request };
}
