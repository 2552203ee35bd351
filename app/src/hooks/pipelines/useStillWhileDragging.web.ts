import { useEffect } from 'react';
import { useStableCallback } from '../useStableCallback';

/** Captured, so that it comes before the column under the finger. */
const LISTENING = { capture: true, passive: false };

/** A moving finger would scroll or pull to refresh. A browser must know of the listener beforehand. */
export function useStillWhileDragging(isDragging: boolean): void {
  const hold = useStableCallback((event: TouchEvent) => {
    if (!isDragging) return;
    event.preventDefault();
    event.stopPropagation();
  });
  useEffect(() => {
    document.addEventListener('touchmove', hold, LISTENING);
    return () => document.removeEventListener('touchmove', hold, LISTENING);
  }, [hold]);
}
