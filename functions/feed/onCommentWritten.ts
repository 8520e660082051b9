import { HOUR_MS } from '@garaa/domain/common/dates';
import { commentSchema, type Comment } from '@garaa/domain/feed/comment';
import { getPostPath, postSchema } from '@garaa/domain/feed/post';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { TRIGGER_OPTIONS } from '../core/admin';
import { storeCount } from '../core/counters';
import { findDocument, parseDocument } from '../core/documents';
import { pushService } from '../notifications/pushService';
import { getUserReference } from '../users/users';
import { getCommentsReference, posts } from './references';

/** The id limits a commenter to one notification for each post and hour. */
function getNotificationId(postId: string, { authorId, createdAt }: Comment): string {
  return `post_commented_${postId}_${authorId}_${Math.floor(createdAt / HOUR_MS)}`;
}

async function notifyPostAuthor(postId: string, commentId: string): Promise<void> {
  const [post, comment] = await Promise.all([
    findDocument(posts.doc(postId), postSchema),
    findDocument(getCommentsReference(postId).doc(commentId), commentSchema),
  ]);
  if (!post || !comment || comment.authorId === post.authorId) return;
  await pushService.send({
    id: getNotificationId(postId, comment),
    recipientId: post.authorId,
    kind: 'post_commented',
    actorId: comment.authorId,
    actorName: comment.author.displayName,
    subject: comment.text,
    link: getPostPath(postId),
  });
}

/** Erases a deleted comment's text from its notification, which stays to keep the hourly limit. */
async function eraseQuotedText(postId: string, comment: Comment): Promise<void> {
  const post = await findDocument(posts.doc(postId), postSchema);
  if (!post) return;
  const notification = await getUserReference(post.authorId)
    .collection('notifications')
    .doc(getNotificationId(postId, comment))
    .get();
  if (notification.exists && comment.text.startsWith(notification.get('subject'))) {
    await notification.ref.update({ subject: '' });
  }
}

export const onCommentWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'posts/{postId}/comments/{commentId}' },
  async ({ data, params: { postId, commentId } }) => {
    // An update only refreshes the author's summary.
    if (data?.before.exists && data.after.exists) return;
    await storeCount(posts.doc(postId), 'commentCount', getCommentsReference(postId));
    if (data?.after.exists) await notifyPostAuthor(postId, commentId);
    else if (data) await eraseQuotedText(postId, parseDocument(data.before, commentSchema));
  },
);
