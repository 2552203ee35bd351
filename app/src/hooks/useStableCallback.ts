import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always runs the latest `callback`, so that memoised rows stay as they are. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
