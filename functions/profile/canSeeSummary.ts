import { getPairId, type User } from '@garaa/domain/users/user';
import { getConversationReference } from '../chats/conversations';
import { firestore } from '../core/admin';
import { posts } from '../feed/references';
import { getConnectionReference } from './connections';

/** A private user shows their name and avatar only on a post, comment, connection or chat. */
export async function canSeeSummary(viewerId: string, user: User): Promise<boolean> {
  if (user.visibility !== 'private') return true;
  const sharedDocuments = await firestore.getAll(
    getConnectionReference(viewerId, user.id),
    getConversationReference(getPairId(viewerId, user.id)),
  );
  if (sharedDocuments.some((snapshot) => snapshot.exists)) return true;
  const authoredPages = await Promise.all(
    [posts, firestore.collectionGroup('comments')].map((source) =>
      source.where('authorId', '==', user.id).limit(1).get(),
    ),
  );
  return authoredPages.some((page) => !page.empty);
}
