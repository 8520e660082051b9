import { AppError } from '@garaa/domain/common/errors';
import { userSchema, type User } from '@garaa/domain/users/user';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { findDocument } from '../core/documents';

export function getUserReference(userId: string): DocumentReference {
  return firestore.doc(`users/${userId}`);
}

export function getAccountReference(userId: string): DocumentReference {
  return firestore.doc(`users/${userId}/private/account`);
}

export function getBlockReference(blockerId: string, blockedId: string): DocumentReference {
  return firestore.doc(`users/${blockerId}/blocks/${blockedId}`);
}

export function findUser(userId: string, transaction?: Transaction): Promise<User | null> {
  return findDocument(getUserReference(userId), userSchema, transaction);
}

export async function requireUser(userId: string | null): Promise<User> {
  const user = userId === null ? null : await findUser(userId);
  if (!user) throw new AppError('unauthenticated', `No account for userId=${userId}`);
  return user;
}

export async function requireActiveUser(userId: string | null): Promise<User> {
  const user = await requireUser(userId);
  if (user.isSuspended) throw new AppError('suspended', `userId=${userId} is suspended`);
  return user;
}

/** The user's company id; throws unless they are a member of a company, or of `companyId`. */
export function requireCompanyMember(user: User, companyId = user.companyId): string {
  if (companyId === null || user.companyId !== companyId) {
    throw new AppError('forbidden', `userId=${user.id} is not a member of companyId=${companyId}`);
  }
  return companyId;
}

export async function isBlockedEitherWay(
  firstUserId: string,
  secondUserId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const blocks = await (transaction ?? firestore).getAll(
    getBlockReference(firstUserId, secondUserId),
    getBlockReference(secondUserId, firstUserId),
  );
  return blocks.some((block) => block.exists);
}
