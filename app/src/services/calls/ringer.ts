import { Vibration } from 'react-native';

/** Rings until the returned function is called. The call's alert brings the sound. */
export function startRinging(): () => void {
  Vibration.vibrate([0, 1000, 1500], true);
  return () => Vibration.cancel();
}
