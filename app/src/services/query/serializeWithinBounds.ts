import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read back a stored value of more than 2 MB. */
const MOST_CHARACTERS = 900_000;
const MOST_PAGES = 3;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function firstPagesOf(data: unknown): unknown {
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
      if (room <= 0) return [];
      const settled = { status: 'success', error: null, fetchFailureReason: null, fetchMeta: null };
      const data = firstPagesOf(state.data);
      const kept = { ...query, state: { ...state, ...settled, data, isInvalidated: true } };
      room -= JSON.stringify(kept).length;
      return room >= 0 ? [kept] : [];
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
