import { DAY_MS } from '@garaa/domain/common/dates';
import { toUserSummary, type User } from '@garaa/domain/users/user';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { firestore } from '../../functions/core/admin';

async function createDocument(collectionPath: string, { id = randomUUID(), ...fields }) {
  const reference = firestore.collection(collectionPath).doc(id);
  await reference.set(fields);
  return reference;
}

export function buildPost(author: User, overrides: object = {}) {
  return {
    authorId: author.id,
    author: toUserSummary(author),
    clubId: null,
    clubName: null,
    text: 'Сайн байна уу',
    photoKey: null,
    photoAspectRatio: null,
    likeCount: 0,
    commentCount: 0,
    createdAt: Timestamp.now(),
    ...overrides,
  };
}

/** Each factory resolves with the reference of the document that it wrote. */
export function createTestPost(author: User, overrides: object = {}) {
  return createDocument('posts', buildPost(author, overrides));
}

export function createTestComment(postId: string, author: User, text = 'Баярлалаа') {
  return createDocument(`posts/${postId}/comments`, {
    authorId: author.id,
    author: toUserSummary(author),
    text,
    createdAt: Timestamp.now(),
  });
}

export function createTestClub(overrides: object = {}) {
  return createDocument('clubs', {
    name: 'Шатрын клуб',
    description: 'Бямба гарагт уулзана.',
    category: 'sport',
    memberCount: 0,
    ...overrides,
  });
}

export function createTestEvent(overrides: object = {}) {
  return createDocument('events', {
    title: 'Ажлын яармаг',
    description: 'Оролцоход үнэгүй.',
    place: 'Төв номын сан',
    startsAt: Timestamp.fromMillis(Date.now() + DAY_MS),
    capacity: 10,
    registrationCount: 0,
    isCancelled: false,
    ...overrides,
  });
}

export async function readField(reference: FirebaseFirestore.DocumentReference, field: string) {
  return (await reference.get()).get(field);
}

export async function listNotificationKinds(userId: string) {
  const { docs } = await firestore.collection(`users/${userId}/notifications`).get();
  return docs.map((notification) => notification.get('kind'));
}
