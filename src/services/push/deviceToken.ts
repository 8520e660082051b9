import { z } from 'zod';
import { createId } from '../../api/core/ids';
import { createAccountStorage } from '../../storage/accountStorage';

// The token is stored with the account, so sign-out forgets it.
const TOKEN_KEY = 'pushToken';

export function readDeviceToken(userId: string): Promise<string | null> {
  return createAccountStorage(userId).read(TOKEN_KEY, z.string());
}

export async function ensureDeviceToken(userId: string): Promise<string> {
  const token = (await readDeviceToken(userId)) ?? createId();
  await createAccountStorage(userId).write(TOKEN_KEY, token);
  return token;
}
