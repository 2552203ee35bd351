import { newestPart, type TimelinePage } from '@home-care-crm/core/conversations/timeline';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read back a stored value of more than 2 MB. */
const MOST_CHARACTERS = 900_000;
const MOST_PAGES = 3;
const MOST_TIMELINE_ITEMS = 60;

const has = (data: unknown, key: string): boolean =>
  typeof data === 'object' && !!data && key in data;
const isPaged = (data: unknown): data is InfiniteData<unknown> => has(data, 'pageParams');
const isTimeline = (data: unknown): data is TimelinePage => has(data, 'newerCursor');

function firstPagesOf(data: unknown): unknown {
  if (isTimeline(data)) return newestPart(data, MOST_TIMELINE_ITEMS);
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, MOST_PAGES),
    pageParams: data.pageParams.slice(0, MOST_PAGES),
  };
}

/** The most recently updated queries that fit, each marked to be refetched when next shown. */
export function serializeWithinBounds({ clientState, ...client }: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state, ...query }) => {
      const settled = { status: 'success', error: null, fetchFailureReason: null, fetchMeta: null };
      const data = firstPagesOf(state.data);
      const kept = { ...query, state: { ...state, ...settled, data, isInvalidated: true } };
      const size = JSON.stringify(kept).length;
      if (size > room) return [];
      room -= size;
      return [kept];
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
