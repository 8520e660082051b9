import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';

export function getCompanyReference(companyId: string): DocumentReference {
  return firestore.doc(`companies/${companyId}`);
}

export function getVacancyReference(vacancyId: string): DocumentReference {
  return firestore.doc(`vacancies/${vacancyId}`);
}

/** The documents of `collectionName` that belong to the company. Its members are `users`. */
export function queryByCompany(
  collectionName: 'users' | 'vacancies' | 'invitations',
  companyId: string,
): Query {
  return firestore.collection(collectionName).where('companyId', '==', companyId);
}
