import { createListeners } from '../../services/listeners';

export const composerFocusListeners = createListeners<[]>();

/** Puts the cursor in the open thread's composer. */
export function focusComposer(): void {
  composerFocusListeners.notify();
}
