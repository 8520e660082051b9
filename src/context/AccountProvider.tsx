import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createQueryClient } from '../queries/core/createQueryClient';
import { persistCache, restoreCache } from '../queries/core/persistedCache';
import { clearOtherAccounts, createAccountStorage } from '../storage/accountStorage';
import { AccountStorageContext } from './AccountContext';
import { useServices } from './ServicesContext';

interface AccountProviderProps {
  /** Null when signed out. Also pass it as `key`, so that each account starts afresh. */
  userId: string | null;
  children: ReactNode;
}

/** Gives one account its query cache and storage, and clears what any other left on the phone. */
export function AccountProvider({ userId, children }: AccountProviderProps): ReactElement | null {
  const { crashReporter, fileStore, localNotifier } = useServices();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [storage] = useState(() => (userId === null ? null : createAccountStorage(userId)));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    Promise.all([
      clearOtherAccounts(userId),
      ...(storage
        ? [restoreCache(queryClient, storage)]
        : [fileStore.releaseAll(), localNotifier.dismissAll()]),
    ])
      .catch((error: unknown) => crashReporter.reportError(error))
      .finally(() => setIsRestored(true));
  }, [crashReporter, fileStore, localNotifier, queryClient, storage, userId]);

  useEffect(
    () => (storage && isRestored ? persistCache(queryClient, storage) : undefined),
    [isRestored, queryClient, storage],
  );

  if (!isRestored) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AccountStorageContext value={storage}>{children}</AccountStorageContext>
    </QueryClientProvider>
  );
}
