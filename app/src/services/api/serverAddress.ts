import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

const STORAGE_KEY = 'server-address';
const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
const builtIn = typeof configured === 'string' ? configured.replace(/\/+$/, '') : '';
let typed = '';

/** A phone build made without a server's address asks for one at sign-in. */
export const asksForServerAddress = builtIn === '';

export const serverAddress = (): string => builtIn || typed;

export async function restoreServerAddress(): Promise<void> {
  typed = (await AsyncStorage.getItem(STORAGE_KEY)) ?? '';
}

/** Takes any link to the server, such as an invitation, and keeps its origin. */
export async function saveServerAddress(link: string): Promise<void> {
  typed = new URL(link).origin;
  await AsyncStorage.setItem(STORAGE_KEY, typed);
}
