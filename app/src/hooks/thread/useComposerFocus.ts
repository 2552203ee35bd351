import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { composeListeners, type Destination } from './composerFocus';
import type { ComposerState } from './useComposer';

interface Focusable {
  focus: () => void;
}

/** Answers requests to start writing: "Text back", a shortcut key, the route's `compose`. */
export function useComposerFocus(
  { choose }: ComposerState,
  compose: 'sms' | undefined,
): { input: RefObject<Focusable | null>; focus: () => void } {
  const input = useRef<Focusable>(null);
  const isOnTop = useIsFocused();
  const [requests, setRequests] = useState(0);
  const focus = (): void => setRequests(count => count + 1);

  const start = useEffectEvent((to?: Destination) => {
    if (!isOnTop) return;
    if (to) choose(to);
    focus();
  });

  useEffect(() => composeListeners.add(to => start(to)), []);
  useEffect(() => {
    if (compose) composeListeners.notify({ channel: compose });
  }, [compose]);
  // After drawing, since the field may have been disabled or under a sheet until then.
  useEffect(() => {
    if (requests > 0) input.current?.focus();
  }, [requests]);

  return { input, focus };
}
