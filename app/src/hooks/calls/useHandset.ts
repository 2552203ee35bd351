import { useSyncExternalStore } from 'react';
import { currentHandset, handsetListeners, type Handset } from '../../services/calls/handset';

export function useHandset(): Handset {
  return useSyncExternalStore(handsetListeners.add, currentHandset);
}
