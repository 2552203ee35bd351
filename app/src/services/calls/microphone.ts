import { getRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';

/** Never prompts. */
export async function isMicrophoneBlocked(): Promise<boolean> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  return !granted && !canAskAgain;
}

export const openMicrophoneSettings: (() => Promise<void>) | null = openSettings;
