import { HOUR_MS } from '@garaa/domain/common/dates';
import { commentSchema } from '@garaa/domain/feed/comment';
import { getPostPath, postSchema } from '@garaa/domain/feed/post';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { TRIGGER_OPTIONS } from '../core/admin';
import { storeCount } from '../core/counters';
import { findDocument } from '../core/documents';
import { pushService } from '../notifications/pushService';
import { getCommentsReference, posts } from './references';

async function notifyPostAuthor(postId: string, commentId: string): Promise<void> {
  const [post, comment] = await Promise.all([
    findDocument(posts.doc(postId), postSchema),
    findDocument(getCommentsReference(postId).doc(commentId), commentSchema),
  ]);
  if (!post || !comment || comment.authorId === post.authorId) return;
  const hourIndex = Math.floor(comment.createdAt / HOUR_MS);
  await pushService.send({
    // The id limits a commenter to one notification for each post and hour.
    id: `post_commented_${postId}_${comment.authorId}_${hourIndex}`,
    recipientId: post.authorId,
    kind: 'post_commented',
    actorId: comment.authorId,
    actorName: comment.author.displayName,
    subject: comment.text,
    link: getPostPath(postId),
  });
}

export const onCommentWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'posts/{postId}/comments/{commentId}' },
  async ({ data, params: { postId, commentId } }) => {
    // An update only refreshes the author's summary.
    if (data?.before.exists && data.after.exists) return;
    await storeCount(posts.doc(postId), 'commentCount', getCommentsReference(postId));
    if (data?.after.exists) await notifyPostAuthor(postId, commentId);
  },
);
