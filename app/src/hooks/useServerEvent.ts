import { useEffect, useEffectEvent } from 'react';
import { onServerEvent, resyncListeners, type ServerEvents } from '../services/realtime/events';

export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  handle: (payload: ServerEvents[Name]) => void,
): void {
  const onEvent = useEffectEvent(handle);
  useEffect(() => onServerEvent(name, payload => onEvent(payload)), [name]);
}

/** Runs on every connect and after missed events. Queries are refetched without it. */
export function useResync(handle: () => void): void {
  const onResync = useEffectEvent(handle);
  useEffect(() => resyncListeners.add(() => onResync()), []);
}
