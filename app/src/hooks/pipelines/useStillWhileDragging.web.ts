import { useEffect } from 'react';
import { useStableCallback } from '../useStableCallback';

/** A browser would turn a moving finger into a scroll. It must know of the listener beforehand. */
export function useStillWhileDragging(isDragging: boolean): void {
  const hold = useStableCallback((event: TouchEvent) => {
    if (isDragging && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    document.addEventListener('touchmove', hold, { passive: false });
    return () => document.removeEventListener('touchmove', hold);
  }, [hold]);
}
