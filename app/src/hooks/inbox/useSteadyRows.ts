import type { Thread } from '@home-care-crm/core/conversations/thread';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

const AFTER_MOVING_MS = 1000;
const WHILE_TOUCHING_MS = 5000;
const AFTER_OWN_ACTION_MS = 400;

/** The held rows in their places with their newest content, then any page loaded since. */
export function inHeldOrder(held: Thread[], live: Thread[]): Thread[] {
  const heldIds = new Set(held.map(row => row.id));
  const liveById = new Map(live.map(row => [row.id, row]));
  const lastHeld = live.map(row => heldIds.has(row.id)).lastIndexOf(true);
  return [...held.map(row => liveById.get(row.id) ?? row), ...live.slice(lastHeld + 1)];
}

interface SteadyRows {
  rows: Thread[];
  /** For the view around the list. */
  watchers: ViewProps;
  /** Lets a change that this person made show at once. */
  release: () => void;
}

/** Rows keep their places while a finger or a moving pointer is over them. */
export function useSteadyRows(live: Thread[], listId: string): SteadyRows {
  const [held, setHeld] = useState<{ listId: string; rows: Thread[] } | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const freeUntil = useRef(0);
  useEffect(() => () => clearTimeout(timer.current), []);
  const heldRows = held?.listId === listId ? held.rows : null;

  function hold(duration: number): void {
    if (Date.now() < freeUntil.current) return;
    if (!heldRows) setHeld({ listId, rows: live });
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(null), duration);
  }

  return {
    rows: useMemo(() => (heldRows ? inHeldOrder(heldRows, live) : live), [heldRows, live]),
    watchers: {
      onTouchStart: () => hold(WHILE_TOUCHING_MS),
      onTouchEnd: () => hold(AFTER_MOVING_MS),
      onTouchCancel: () => hold(AFTER_MOVING_MS),
      onPointerMove: () => hold(AFTER_MOVING_MS),
    },
    release: () => {
      freeUntil.current = Date.now() + AFTER_OWN_ACTION_MS;
      setHeld(null);
    },
  };
}
