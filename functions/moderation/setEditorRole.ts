import { AppError } from '@garaa/domain/common/errors';
import { findUserIdByEmail } from '../auth/identities';
import { syncAuthUser } from '../users/syncAuthUser';
import { findUser, getUserReference } from '../users/users';

/** Switches an account between student and editor. Only the operator's command calls it. */
export async function setEditorRole(email: string, isEditor: boolean): Promise<void> {
  const userId = await findUserIdByEmail(email);
  const user = userId === null ? null : await findUser(userId);
  if (!user) throw new AppError('not_found', `No onboarded account for email=${email}`);
  if (user.role === 'employer') {
    throw new AppError('forbidden', `email=${email} has role=employer; use a student account`);
  }
  await getUserReference(user.id).update({ role: isEditor ? 'editor' : 'student' });
  await syncAuthUser(user.id);
}
