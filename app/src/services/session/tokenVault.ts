import * as SecureStore from 'expo-secure-store';

export interface Tokens {
  accessToken?: string;
  refreshToken?: string;
}

const KEY = 'tokens';

export const usesCookie = false;

export async function readTokens(): Promise<Tokens> {
  return JSON.parse((await SecureStore.getItemAsync(KEY)) ?? '{}') as Tokens;
}

export function writeTokens(tokens: Tokens): Promise<void> {
  return SecureStore.setItemAsync(KEY, JSON.stringify(tokens), {
    // A call or an alert may wake the app while the phone is locked.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
