import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseJson } from './json';

export interface Storage {
  read(key: string): Promise<string | null>;
  /** In the order of `keys`. One that cannot be read fails them all. */
  readMany(keys: string[]): Promise<(string | null)[]>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/** The one door to the device's storage. Keys are `<kind>:<account>:…`, or plain for the device. */
export const storage: Storage = {
  read: (key) => AsyncStorage.getItem(key),
  async readMany(keys) {
    const texts = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => texts.get(key) ?? null);
  },
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};

/** Undefined where the value is missing or cannot be read. */
export async function readJson<T>(key: string): Promise<T | undefined> {
  return parseJson<T>(await storage.read(key).catch(() => null));
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return storage.write(key, JSON.stringify(value));
}

export async function readAllJson<T>(prefix: string): Promise<{ key: string; value?: T }[]> {
  const keys = await storage.keys(prefix);
  const texts = await storage.readMany(keys);
  return keys.map((key, index) => ({ key, value: parseJson<T>(texts[index]) }));
}

export async function removeAll(prefix: string): Promise<void> {
  await storage.removeMany(await storage.keys(prefix));
}
