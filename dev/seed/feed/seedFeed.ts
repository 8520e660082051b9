import { HOUR_MS } from '@garaa/domain/common/dates';
import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../../../functions/core/admin';
import { getCommentsReference, posts } from '../../../functions/feed/references';
import { CLUBS } from '../network/clubs';
import { listParticipantIds } from '../network/listParticipantIds';
import { seedPhoto } from '../seedPhoto';
import { getPersonSummary } from '../users/people';
import { DRAWING_ASPECT_RATIO } from './drawings';
import { POSTS, type SeedPost } from './posts';

function getPastTimestamp(ageHours: number): Timestamp {
  return Timestamp.fromMillis(Math.round(Date.now() - ageHours * HOUR_MS));
}

async function seedPost(post: SeedPost): Promise<void> {
  const { id: postId, authorId, clubId, drawing, likeCount, likerIds = [], comments = [] } = post;
  const batch = firestore.batch();
  batch.set(posts.doc(postId), {
    authorId,
    author: getPersonSummary(authorId),
    clubId: clubId ?? null,
    clubName: clubId ? CLUBS[clubId].name : null,
    text: post.text,
    photoKey: drawing ? await seedPhoto(authorId, 'post', drawing) : null,
    photoAspectRatio: drawing ? DRAWING_ASPECT_RATIO : null,
    likeCount,
    commentCount: comments.length,
    createdAt: getPastTimestamp(post.ageHours),
  });
  for (const userId of listParticipantIds(likerIds, likeCount)) {
    batch.set(firestore.doc(`users/${userId}/postLikes/${postId}`), { postId });
  }
  for (const [index, [commenterId, text]] of comments.entries()) {
    batch.set(getCommentsReference(postId).doc(`comment-${index + 1}`), {
      authorId: commenterId,
      author: getPersonSummary(commenterId),
      text,
      createdAt: getPastTimestamp(post.ageHours * (1 - (index + 1) / (comments.length + 1))),
    });
  }
  await batch.commit();
}

export async function seedFeed(): Promise<void> {
  await Promise.all(POSTS.map(seedPost));
}
