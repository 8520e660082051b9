import { MAX_FILTER_VALUE_COUNT, splitIntoChunks } from '@garaa/domain/common/chunk';
import { AppError } from '@garaa/domain/common/errors';
import { idSchema } from '@garaa/domain/common/fields';
import {
  vacancySchema,
  vacancySummarySchema,
  type Vacancy,
  type VacancySummary,
} from '@garaa/domain/jobs/vacancy';
import {
  collection,
  doc,
  documentId,
  limit,
  query,
  where,
  type CollectionReference,
} from 'firebase/firestore';
import { fetchDocument, fetchDocuments } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';

export function getVacanciesReference({ firestore }: FirebaseHandles): CollectionReference {
  return collection(firestore, 'vacancies');
}

/** Rejects with `not_found` for an unknown id, and for a malformed one from a link. */
export async function fetchVacancy(firebase: FirebaseHandles, vacancyId: string): Promise<Vacancy> {
  if (!idSchema.safeParse(vacancyId).success)
    throw new AppError('not_found', `Malformed vacancyId=${vacancyId}`);
  return fetchDocument(doc(getVacanciesReference(firebase), vacancyId), vacancySchema);
}

/** The vacancies that exist among `vacancyIds`, in no particular order. */
export async function fetchVacancySummaries(
  firebase: FirebaseHandles,
  vacancyIds: string[],
): Promise<VacancySummary[]> {
  const chunks = await Promise.all(
    splitIntoChunks(vacancyIds, MAX_FILTER_VALUE_COUNT).map((ids) =>
      fetchDocuments(
        query(getVacanciesReference(firebase), where(documentId(), 'in', ids), limit(ids.length)),
        vacancySummarySchema,
      ),
    ),
  );
  return chunks.flat();
}
