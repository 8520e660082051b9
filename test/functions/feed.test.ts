import { DAY_MS } from '@garaa/domain/common/dates';
import { getFeedItemKey } from '@garaa/domain/feed/feedItem';
import { buildMediaKey } from '@garaa/domain/media/media';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { firestore } from '../../functions/core/admin';
import { feedArea } from '../../functions/feed/area';
import { recountLikes } from '../../functions/feed/onLikeWritten';
import { buildLikesQuery } from '../../functions/feed/references';
import { findMedia, storeMedia } from '../../functions/media/mediaStorage';
import { createComment } from '../../src/api/feed/comments';
import { fetchFeedPage } from '../../src/api/feed/feed';
import { setPostLiked } from '../../src/api/feed/likes';
import { createPost, deletePost } from '../../src/api/feed/posts';
import {
  buildPost,
  createTestClub,
  createTestComment,
  createTestPost,
  listNotificationKinds,
  readField,
} from '../helpers/communityFactories';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { createTestCompany, createTestVacancy } from '../helpers/jobFactories';
import { waitUntil } from '../helpers/waitUntil';

let author;
let reader;

beforeAll(async () => {
  [author, reader] = await Promise.all([createTestUser(), createTestUser()]);
});

const buildNewPost = (overrides = {}) => ({
  id: randomUUID(),
  text: 'Сайн уу',
  clubId: null,
  photoKey: null,
  photoAspectRatio: null,
  ...overrides,
});

async function createPostWithPhoto() {
  const photoKey = buildMediaKey(author.id, 'post', randomUUID());
  const variants = { full: Buffer.from('photo') };
  await storeMedia(photoKey, author.id, { contentType: 'image/jpeg', variants });
  return { photoKey, post: await createTestPost(author.user, { photoKey, photoAspectRatio: 1 }) };
}

describe('the pages of a member of 35 clubs', () => {
  const startSeconds = Math.floor(Date.now() / 1000) - 3600;
  const postIds = Array.from({ length: 70 }, (_, index) => `p${100 + index}`);
  const keys = [];

  // Three posts share each timestamp, and successive timestamps differ by one microsecond.
  async function writeFixtures() {
    const batch = firestore.batch();
    for (const [index, id] of postIds.entries()) {
      const clubId = index % 2 === 0 ? `club-${index / 2}` : null;
      const createdAt = new Timestamp(startSeconds, Math.floor(index / 3) * 1000);
      batch.set(firestore.doc(`posts/${id}`), buildPost(author.user, { clubId, createdAt }));
      if (clubId) batch.set(firestore.doc(`users/${reader.id}/clubMemberships/${clubId}`), {});
    }
    batch.set(firestore.doc('posts/foreign'), buildPost(author.user, { clubId: 'not-joined' }));
    await batch.commit();
    const company = await createTestCompany(author);
    await Promise.all(
      [
        { id: 'newest' },
        { id: 'oldest', createdAt: Date.now() - 13 * DAY_MS },
        { id: 'stale', createdAt: Date.now() - 15 * DAY_MS },
        { id: 'closed', status: 'closed' },
        { id: 'expired', deadlineEndsAt: Date.now() - DAY_MS },
      ].map((overrides) => createTestVacancy(company, overrides)),
    );
  }

  beforeAll(async () => {
    await writeFixtures();
    let cursor = null;
    do {
      const page = await fetchFeedPage(reader.firebase, cursor);
      keys.push(...page.items.map(getFeedItemKey));
      // The cursor is stored as JSON, and a new post must not shift the later pages.
      cursor = JSON.parse(JSON.stringify(page.nextCursor));
      await createTestPost(author.user);
    } while (cursor);
  });

  it('hold each visible item once, newest first', () => {
    const expectedPostKeys = postIds.map((id) => `post:${id}`).reverse();
    expect(keys).toEqual(['vacancy:newest', ...expectedPostKeys, 'vacancy:oldest']);
  });
});

it('counts 100 concurrent likes as 100, also with replayed events', async () => {
  const post = await createTestPost(author.user);
  const storeLike = async (index) => {
    await firestore.doc(`users/liker-${index}/postLikes/${post.id}`).set({ postId: post.id });
    if (index % 25 === 0) await recountLikes(post.id);
  };
  await Promise.all(Array.from({ length: 100 }, (_, index) => storeLike(index)));
  await waitUntil(async () => expect(await readField(post, 'likeCount')).toBe(100));
  await Promise.all([recountLikes(post.id), recountLikes(post.id)]);
  expect(await readField(post, 'likeCount')).toBe(100);
});

it('makes one post of a repeated request', async () => {
  const post = buildNewPost({ text: 'Давтсан' });
  await createPost(author.firebase, author.user, post);
  await createPost(author.firebase, author.user, post);
  expect((await firestore.collection('posts').where('text', '==', 'Давтсан').get()).size).toBe(1);
});

it('names the cause when the author has left the club', async () => {
  const post = buildNewPost({ clubId: (await createTestClub()).id });
  await expectErrorCode(createPost(author.firebase, author.user, post), 'club_not_joined');
});

it("refuses a post that names another user's photo, and keeps the photo", async () => {
  const { photoKey } = await createPostWithPhoto();
  const post = buildNewPost({ photoKey, photoAspectRatio: 1 });
  await expectErrorCode(createPost(reader.firebase, reader.user, post), 'forbidden');
  expect(await findMedia(photoKey)).not.toBeNull();
});

it('counts a repeated comment once', async () => {
  const post = await createTestPost(reader.user);
  const comment = { postId: post.id, id: randomUUID(), text: 'Гоё' };
  await createComment(reader.firebase, reader.user, comment);
  await createComment(reader.firebase, reader.user, comment);
  await waitUntil(async () => expect(await readField(post, 'commentCount')).toBe(1));
});

it("notifies the post's author of a comment", async () => {
  const poster = await createTestUser();
  await createTestComment((await createTestPost(poster.user)).id, reader.user);
  await waitUntil(async () =>
    expect(await listNotificationKinds(poster.id)).toEqual(['post_commented']),
  );
});

it("erases a deleted comment's text from its notification", async () => {
  const poster = await createTestUser();
  const comment = await createTestComment((await createTestPost(poster.user)).id, reader.user);
  const notifications = firestore.collection(`users/${poster.id}/notifications`);
  const listSubjects = async () =>
    (await notifications.get()).docs.map((item) => item.get('subject'));
  await waitUntil(async () => expect(await listSubjects()).toEqual(['Баярлалаа']));
  await comment.delete();
  await waitUntil(async () => expect(await listSubjects()).toEqual(['']));
});

it('deletes the likes, comments and photo of a deleted post', async () => {
  const { photoKey, post } = await createPostWithPhoto();
  await setPostLiked(reader.firebase, post.id, true);
  await createTestComment(post.id, reader.user);
  await deletePost(author.firebase, post.id);
  await waitUntil(async () => expect(await findMedia(photoKey)).toBeNull());
  expect((await buildLikesQuery(post.id).get()).size).toBe(0);
  expect((await post.collection('comments').get()).size).toBe(0);
});

it('deletes the posts and comments of a deleted account', async () => {
  const { id: userId, user } = await createTestUser();
  const post = await createTestPost(user);
  const comment = await createTestComment((await createTestPost(author.user)).id, user);
  await feedArea.deleteUserData({ userId, companyId: null });
  const snapshots = await firestore.getAll(post, comment);
  expect(snapshots.map(({ exists }) => exists)).toEqual([false, false]);
});
