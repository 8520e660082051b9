import { restoreUserId } from '../../api/auth/auth';
import type { AppServices } from '../../services/types';
import { createAccountStorage } from '../../storage/accountStorage';
import { clearCache } from './persistedCache';

/** Reports a render error and drops the cached results, since a bad one would crash every start. */
export async function handleCrash(
  { crashReporter, firebase }: AppServices,
  error: unknown,
): Promise<void> {
  crashReporter.reportError(error);
  const userId = await restoreUserId(firebase);
  if (userId) await clearCache(createAccountStorage(userId));
}
