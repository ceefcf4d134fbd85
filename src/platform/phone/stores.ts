import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValues, Secrets } from '@/platform/types';

export const keyValues: KeyValues = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  async getMany(keys) {
    if (keys.length === 0) return [];
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  async setMany(pairs) {
    const written: [string, string][] = [];
    const removed: string[] = [];
    for (const [key, value] of new Map(pairs)) {
      if (value === null) removed.push(key);
      else written.push([key, value]);
    }
    // Both refuse an empty batch. They are queued together, so that a later call cannot land between them.
    await Promise.all([
      written.length > 0 && AsyncStorage.multiSet(written),
      removed.length > 0 && AsyncStorage.multiRemove(removed),
    ]);
  },
};

/** A locked phone must still back up and fetch the next track. */
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, WHILE_LOCKED),
  set: (key, value) => SecureStore.setItemAsync(key, value, WHILE_LOCKED),
  remove: (key) => SecureStore.deleteItemAsync(key, WHILE_LOCKED),
};
