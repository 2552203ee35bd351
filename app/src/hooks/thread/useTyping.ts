import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const PAUSE_MS = 6000;

/** True from a keystroke until a long pause, or until the text is gone. */
export function useTyping(text: string): { typing: boolean; noteKeystroke: () => void } {
  const [recently, setRecently] = useState(false);
  const endAfterPause = useDebouncedCallback(() => setRecently(false), PAUSE_MS);
  return {
    typing: recently && text !== '',
    noteKeystroke: () => {
      setRecently(true);
      endAfterPause();
    },
  };
}
