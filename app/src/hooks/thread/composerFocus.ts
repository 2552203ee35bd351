import type { WantedTarget } from '@home-care-crm/core/conversations/replyTargets';
import { createListeners } from '../../services/listeners';

export type Destination = WantedTarget | 'note';

export const composeListeners = createListeners<[to?: Destination]>();

/** Puts the cursor in the composer that is in view, and may say where it should send. */
export function focusComposer(to?: Destination): void {
  composeListeners.notify(to);
}
