import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Returns the AsyncStorage key of a value that belongs to a user and is wiped with their data. */
export function getUserStorageKey(userId: string, name: string): string {
  return `user:${userId}:${name}`;
}

/** Returns the JSON value stored at `key`, or null if it is missing or does not match `schema`. */
export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function wipeUserStorage(userId: string): Promise<void> {
  const prefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
