import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnknownAction } from '@reduxjs/toolkit';
import { store, type DeviceState } from '../../store/store';
import { watchOtherTabs } from '../tabs';

/**
 * Keeps a slice in AsyncStorage with a key for each record, so that two browser tabs never
 * overwrite each other's texts.
 */
export async function mirrorRecords<Value>(
  prefix: string,
  select: (state: DeviceState) => Record<string, Value>,
  stored: (record: { id: string; value: Value | null }) => UnknownAction,
): Promise<void> {
  let written = select(store.getState());
  let reading = false;

  const read = (key: string, json: string | null): void => {
    if (!key.startsWith(prefix)) return;
    const value = JSON.parse(json ?? 'null') as Value | null;
    reading = true;
    store.dispatch(stored({ id: key.slice(prefix.length), value }));
    reading = false;
  };

  store.subscribe(() => {
    const [before, now] = [written, select(store.getState())];
    written = now;
    if (reading || before === now) return;
    for (const id of Object.keys({ ...before, ...now })) {
      if (before[id] === now[id]) continue;
      if (id in now) void AsyncStorage.setItem(prefix + id, JSON.stringify(now[id]));
      else void AsyncStorage.removeItem(prefix + id);
    }
  });
  watchOtherTabs(read);

  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
  for (const [key, json] of await AsyncStorage.multiGet(keys)) read(key, json);
}
