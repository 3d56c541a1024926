import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Storage {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/** The one door to the device's storage. Keys are `<kind>:<account>:…`, or plain for the device. */
export const storage: Storage = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};

function parse<T>(text: string | null): T | undefined {
  try {
    return text === null ? undefined : (JSON.parse(text) as T);
  } catch {
    return undefined;
  }
}

/** Undefined where the value is missing or cannot be read. */
export async function readJson<T>(key: string): Promise<T | undefined> {
  return parse<T>(await storage.read(key).catch(() => null));
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return storage.write(key, JSON.stringify(value));
}

export async function readAllJson<T>(
  prefix: string,
): Promise<{ key: string; value?: T; size: number }[]> {
  const pairs = await AsyncStorage.multiGet(await storage.keys(prefix));
  return pairs.map(([key, text]) => ({
    key,
    value: parse<T>(text),
    size: key.length + (text?.length ?? 0),
  }));
}

export async function removeAll(prefix: string): Promise<void> {
  const keys = await storage.keys(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
