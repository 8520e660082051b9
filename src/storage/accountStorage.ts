import { AppError } from '@garaa/domain/common/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

const ACCOUNT_KEY_PREFIX = 'account:';

/** One account's JSON values on the phone. Keep each under 2 MB, Android's limit for an entry. */
export interface AccountStorage {
  /** Resolves with null for a missing or corrupt value. */
  read<Schema extends z.ZodType>(key: string, schema: Schema): Promise<z.output<Schema> | null>;
  /** Rejects with the AppError `storage_full`. */
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

function getKeyPrefix(userId: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}:`;
}

export function createAccountStorage(userId: string): AccountStorage {
  const keyPrefix = getKeyPrefix(userId);
  return {
    async read(key, schema) {
      try {
        const json = await AsyncStorage.getItem(keyPrefix + key);
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    async write(key, value) {
      try {
        await AsyncStorage.setItem(keyPrefix + key, JSON.stringify(value));
      } catch (error) {
        throw new AppError('storage_full', `Cannot write key=${key}: ${String(error)}`);
      }
    },
    remove: (key) => AsyncStorage.removeItem(keyPrefix + key),
    async listKeys(prefix) {
      const keys = await AsyncStorage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(keyPrefix + prefix))
        .map((key) => key.slice(keyPrefix.length));
    },
  };
}

/** Removes the values of every account but `userId`; null removes them all. */
export async function clearOtherAccounts(userId: string | null): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const foreignKeys = keys.filter(
    (key) =>
      key.startsWith(ACCOUNT_KEY_PREFIX) && !(userId && key.startsWith(getKeyPrefix(userId))),
  );
  if (foreignKeys.length > 0) await AsyncStorage.multiRemove(foreignKeys);
}
