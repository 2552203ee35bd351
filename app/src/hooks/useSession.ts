import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ApiError } from '../services/api/ApiError';
import { enter, signOut, signOutListeners, type EntryInputs } from '../services/session/session';
import type { SignOutReason } from '../store/slices/sessionSlice';
import { useDeviceState } from './useDeviceState';

/** Signs in by one of the routes that do. The navigator then shows the inbox by itself. */
export function useEntry<Route extends keyof EntryInputs>(
  route: Route,
): UseMutationResult<void, ApiError, EntryInputs[Route]> {
  return useMutation({
    mutationFn: input => enter(route, input),
    meta: { showsOwnError: true },
    gcTime: 0,
  });
}

/** `unsentCount` texts would be dropped by signing out: ask first. */
export function useSignOut(): { signOut: () => Promise<void>; unsentCount: number } {
  const unsentCount = useDeviceState(
    ({ outbox, session }) =>
      Object.values(outbox).filter(item => item.userId === session.account?.user.id).length,
  );
  return { signOut, unsentCount };
}

export function useBeforeSignOut(
  cleanUp: (reason: SignOutReason) => void | Promise<unknown>,
): void {
  const onSignOut = useEffectEvent(cleanUp);
  useEffect(() => signOutListeners.add(reason => onSignOut(reason)), []);
}
