import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls back when the network changes or the app returns to the front. */
export function watchDeviceSignals(onSignal: () => void): () => void {
  // Left alone, NetInfo polls a Google address to judge the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(onSignal);
  const appState = AppState.addEventListener('change', state => state === 'active' && onSignal());
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
