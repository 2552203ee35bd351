import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether someone can see this screen: it is on top, in an app or tab that is in front. */
export function useInView(): boolean {
  const inFront = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
  return useIsFocused() && inFront;
}
