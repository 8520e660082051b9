import { buildNameSearchKeys } from '@garaa/domain/search/nameKeys';
import { userSummarySchema } from '@garaa/domain/users/user';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { firestore, TRIGGER_OPTIONS } from '../core/admin';
import { deleteUnusedPhoto } from '../media/unusedPhotos';
import { refreshSummaryCopies } from './refreshSummaryCopies';
import { findUser, getUserReference } from './users';

function refreshNameKeys(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const user = await findUser(userId, transaction);
    if (!user) return;
    transaction.update(getUserReference(userId), {
      nameKeys: buildNameSearchKeys(user.displayName),
    });
  });
}

export const onUserUpdated = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'users/{userId}' },
  async ({ data, params: { userId } }) => {
    const before = userSummarySchema.parse(data?.before.data());
    const after = userSummarySchema.parse(data?.after.data());
    const hasNameChanged = before.displayName !== after.displayName;
    const hasAvatarChanged = before.avatarKey !== after.avatarKey;
    if (hasNameChanged) await refreshNameKeys(userId);
    if (hasNameChanged || hasAvatarChanged) await refreshSummaryCopies(userId);
    if (hasAvatarChanged && before.avatarKey) await deleteUnusedPhoto(before.avatarKey);
  },
);
