import { withTimeout } from '@garaa/domain/common/async';
import { getDay, getDayEndMs } from '@garaa/domain/common/dates';
import {
  createReviewCard,
  MAX_DUE_CARD_COUNT,
  reviewCardSchema,
  type ReviewCard,
  type ReviewSchedule,
} from '@garaa/domain/learning/review';
import type { VocabularyWord } from '@garaa/domain/learning/vocabulary';
import {
  doc,
  limit,
  orderBy,
  query,
  updateDoc,
  waitForPendingWrites,
  where,
  writeBatch,
} from 'firebase/firestore';
import { fetchDocuments, REQUEST_TIMEOUT_MS } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import { getUserCollection } from './userCollection';

// Well above a lesson's 40 words, since the cards of words that an editor replaced remain.
const MAX_LESSON_CARD_COUNT = 200;

/** The cards due by the end of today, the most overdue first. */
export async function fetchDueCards(firebase: FirebaseHandles): Promise<ReviewCard[]> {
  // A card whose review is still being written would take a slot of the limit and then drop out.
  await withTimeout(waitForPendingWrites(firebase.firestore), REQUEST_TIMEOUT_MS);
  const dueCards = query(
    getUserCollection(firebase, 'reviewCards'),
    where('schedule.dueAt', '<', getDayEndMs(getDay(Date.now()))),
    orderBy('schedule.dueAt'),
    limit(MAX_DUE_CARD_COUNT),
  );
  return fetchDocuments(dueCards, reviewCardSchema);
}

/** Adds the lesson's words to the review. A word that is already there keeps its schedule. */
export async function saveReviewCards(
  firebase: FirebaseHandles,
  lessonId: string,
  words: VocabularyWord[],
): Promise<void> {
  const cards = getUserCollection(firebase, 'reviewCards');
  const storedCards = await fetchDocuments(
    query(cards, where('lessonId', '==', lessonId), limit(MAX_LESSON_CARD_COUNT)),
    reviewCardSchema,
  );
  const batch = writeBatch(firebase.firestore);
  for (const word of words) {
    const { id, ...card } = createReviewCard(lessonId, word, Date.now());
    const schedule = storedCards.find((stored) => stored.id === id)?.schedule ?? card.schedule;
    batch.set(doc(cards, id), { ...card, schedule });
  }
  await batch.commit();
}

export function saveReviewSchedule(
  firebase: FirebaseHandles,
  cardId: string,
  schedule: ReviewSchedule,
): Promise<void> {
  return updateDoc(doc(getUserCollection(firebase, 'reviewCards'), cardId), { schedule });
}
