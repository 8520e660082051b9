import { createContext, use } from 'react';
import type { AccountStorage } from '../storage/accountStorage';

export const AccountStorageContext = createContext<AccountStorage | null>(null);

export function useAccountStorage(): AccountStorage {
  const storage = use(AccountStorageContext);
  if (!storage) throw new Error('useAccountStorage requires a signed-in user');
  return storage;
}
