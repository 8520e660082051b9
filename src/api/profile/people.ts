import { userSchema, type User } from '@garaa/domain/users/user';
import { collection, query, where } from 'firebase/firestore';
import { fetchOptionalDocument } from '../core/documents';
import { getErrorCode } from '../core/errors';
import type { FirebaseHandles } from '../core/firebase';
import { fetchNameMatches } from '../core/nameSearch';
import { fetchPage, type Page, type PageCursor } from '../core/pages';
import { getUserReference } from '../users/users';

/** The users whose name matches `text`, newest first. A blank `text` lists the students. */
export function searchPeople(
  { firestore }: FirebaseHandles,
  text: string,
  cursor: PageCursor | null,
): Promise<Page<User>> {
  const listedUsers = query(
    collection(firestore, 'users'),
    where('visibility', 'in', ['public', 'connections']),
    where('isSuspended', '==', false),
  );
  const pageOptions = { orderField: 'createdAt', cursor };
  if (text.trim() === '') {
    return fetchPage(query(listedUsers, where('role', '==', 'student')), userSchema, pageOptions);
  }
  return fetchNameMatches(listedUsers, userSchema, {
    ...pageOptions,
    text,
    getName: (user) => user.displayName,
  });
}

/** Null for a private, suspended or deleted account. */
export async function fetchVisibleUser(
  firebase: FirebaseHandles,
  userId: string,
): Promise<User | null> {
  try {
    const user = await fetchOptionalDocument(getUserReference(firebase, userId), userSchema);
    return user?.isSuspended ? null : user;
  } catch (error) {
    if (getErrorCode(error) === 'forbidden') return null;
    throw error;
  }
}
