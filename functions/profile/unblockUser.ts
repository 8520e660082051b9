import { unblockUserContract } from '@garaa/domain/profile/block';
import { defineCallable } from '../core/callable';
import { getBlockReference } from '../users/users';

export const unblockUser = defineCallable(unblockUserContract, {}, async ({ userId }, blocker) => {
  await getBlockReference(blocker.id, userId).delete();
  return null;
});
