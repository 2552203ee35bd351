import { useState, type DOMAttributes } from 'react';
import type { RowAttention } from './useRowAttention';

export function useRowAttention(onContextMenu: () => void): RowAttention {
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  const watchers: DOMAttributes<HTMLElement> = {
    onPointerEnter: event => setHovered(event.pointerType === 'mouse'),
    onPointerLeave: () => setHovered(false),
    onFocus: event => setFocused(event.target.matches(':focus-visible')),
    onBlur: event => setFocused(event.currentTarget.contains(event.relatedTarget)),
    onContextMenu: event => {
      event.preventDefault();
      // A finger's long press also raises this, and has opened the menu already.
      if (hovered || focused) onContextMenu();
    },
  };
  return { attended: hovered || focused, watchers };
}
