import { onDocumentCreated } from 'firebase-functions/firestore';
import { z } from 'zod';
import { AREAS } from '../areas';
import { auth, firestore, TRIGGER_OPTIONS } from '../core/admin';
import { deleteDocuments, findDocument } from '../core/documents';
import { deleteUserMedia } from '../media/mediaStorage';
import { refreshSummaryCopies } from './refreshSummaryCopies';
import { ignoreAuthError } from './syncAuthUser';
import { getUserReference } from './users';

const accountDeletionSchema = z.object({ companyId: z.string().nullable() });

/** Carries out a pending deletion. Its request is removed last, so an interrupted run repeats. */
export async function eraseAccount(userId: string): Promise<void> {
  const requestReference = firestore.doc(`accountDeletions/${userId}`);
  const request = await findDocument(requestReference, accountDeletionSchema);
  if (!request) return;
  await ignoreAuthError(auth.deleteUser(userId), 'auth/user-not-found');
  for (const area of AREAS) await area.deleteUserData?.({ userId, companyId: request.companyId });
  await refreshSummaryCopies(userId);
  await deleteDocuments(firestore.collectionGroup('notifications').where('actorId', '==', userId));
  await deleteUserMedia(userId);
  await firestore.recursiveDelete(getUserReference(userId));
  await requestReference.delete();
}

export const onAccountDeletionCreated = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'accountDeletions/{userId}', timeoutSeconds: 540 },
  ({ params }) => eraseAccount(params.userId),
);
