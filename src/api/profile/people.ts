import { matchesText } from '@garaa/domain/search/matchesText';
import { getNameQueryKey } from '@garaa/domain/search/nameKeys';
import { userSchema, type User } from '@garaa/domain/users/user';
import { collection, query, where, type QueryConstraint } from 'firebase/firestore';
import { fetchOptionalDocument } from '../core/documents';
import { getErrorCode } from '../core/errors';
import type { FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';
import { getUserReference } from '../users/users';

const MAX_SCANNED_PAGE_COUNT = 5;

function fetchListedUsers(
  { firestore }: FirebaseHandles,
  filter: QueryConstraint,
  cursor: PageCursor | null,
): Promise<Page<User>> {
  const listedUsers = query(
    collection(firestore, 'users'),
    where('visibility', 'in', ['public', 'connections']),
    where('isSuspended', '==', false),
    filter,
  );
  return fetchPage(listedUsers, userSchema, { orderField: 'createdAt', cursor });
}

/** The users whose name matches `text`, newest first. A blank `text` lists the students. */
export async function searchPeople(
  firebase: FirebaseHandles,
  text: string,
  cursor: PageCursor | null,
): Promise<Page<User>> {
  if (text.trim() === '') return fetchListedUsers(firebase, where('role', '==', 'student'), cursor);
  const nameKey = getNameQueryKey(text);
  if (nameKey === null) return { items: [], nextCursor: null };

  // Firestore matches one word, so a whole page can fail on the others.
  let nextCursor = cursor;
  for (let pageCount = 1; ; pageCount += 1) {
    const filter = where('nameKeys', 'array-contains', nameKey);
    const page = await fetchListedUsers(firebase, filter, nextCursor);
    const items = page.items.filter((user) => matchesText(text, user.displayName));
    nextCursor = page.nextCursor;
    if (items.length > 0 || !nextCursor || pageCount === MAX_SCANNED_PAGE_COUNT) {
      return { items, nextCursor };
    }
  }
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
