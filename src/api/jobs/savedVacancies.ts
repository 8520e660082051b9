import { MAX_SAVED_VACANCY_COUNT, savedVacancySchema } from '@garaa/domain/jobs/savedVacancy';
import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  type CollectionReference,
} from 'firebase/firestore';
import { fetchDocuments } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';

function getSavedReference(firebase: FirebaseHandles): CollectionReference {
  return collection(firebase.firestore, 'users', requireUserId(firebase), 'savedVacancies');
}

/** Most recently saved first. */
export async function fetchSavedVacancyIds(firebase: FirebaseHandles): Promise<string[]> {
  const savedQuery = query(
    getSavedReference(firebase),
    orderBy('savedAt', 'desc'),
    limit(MAX_SAVED_VACANCY_COUNT),
  );
  return (await fetchDocuments(savedQuery, savedVacancySchema)).map(({ id }) => id);
}

export function setVacancySaved(
  firebase: FirebaseHandles,
  vacancyId: string,
  isSaved: boolean,
): Promise<void> {
  const reference = doc(getSavedReference(firebase), vacancyId);
  return isSaved ? setDoc(reference, { savedAt: serverTimestamp() }) : deleteDoc(reference);
}
