import type { Query } from '@tanstack/react-query';
import { queryClient } from '../query/queryClient';

const owed = new WeakMap<object, (() => void)[]>();

queryClient.getQueryCache().subscribe(({ query }) => {
  const patches = owed.get(query);
  if (!patches || query.state.fetchStatus !== 'idle') return;
  owed.delete(query);
  for (const apply of patches) apply();
});

/**
 * Changes a query's data from an event. An answer that is on its way may predate the event, so the
 * patch is made again when it lands; making it twice must do no harm.
 */
export function patchQuery<Data>(query: Query, patch: (data: Data) => Data): void {
  const apply = (): void => {
    // Unlike setQueryData, this leaves a query that is out of date marked so.
    if (query.state.data !== undefined) query.setState({ data: patch(query.state.data as Data) });
  };
  apply();
  if (query.state.fetchStatus !== 'idle') owed.set(query, [...(owed.get(query) ?? []), apply]);
}
