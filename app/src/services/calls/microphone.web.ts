/** Never prompts. */
export async function isMicrophoneBlocked(): Promise<boolean> {
  // Some browsers do not tell.
  const permission = await navigator.permissions.query({ name: 'microphone' }).catch(() => null);
  return permission?.state === 'denied';
}

/** A page cannot open its browser's settings, so the steps are shown instead. */
export const openMicrophoneSettings: (() => Promise<void>) | null = null;
