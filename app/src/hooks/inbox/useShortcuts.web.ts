import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './useShortcuts';

/** Single keys, which stay silent while someone types or a dialog is open. */
export function useShortcuts(shortcuts: Shortcuts, active: boolean): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return;
    if (document.querySelector('[aria-modal]')) return;
    const focused = document.activeElement;
    if (focused instanceof HTMLElement && focused.matches('input, textarea')) {
      if (event.key === 'Escape') focused.blur();
      return;
    }
    const key = event.key.toLowerCase();
    // Holding a key may run down the list, but must not close one conversation after another.
    if (!shortcuts[key] || (event.repeat && key !== 'j' && key !== 'k')) return;
    event.preventDefault();
    shortcuts[key]();
  });

  useEffect(() => {
    if (!active) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Text fields keep their key presses from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [active]);
}
