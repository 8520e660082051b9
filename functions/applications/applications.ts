import {
  applicationSchema,
  hasApplicantAccess,
  type Application,
} from '@garaa/domain/applications/application';
import { vacancySchema, type Vacancy } from '@garaa/domain/jobs/vacancy';
import type { CollectionReference, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { getVacancyReference } from '../companies/references';
import { firestore } from '../core/admin';
import { findDocument, findDocuments, requireDocument } from '../core/documents';

const MAX_CHECKED_APPLICATION_COUNT = 50;

export function getApplicationCollection(): CollectionReference {
  return firestore.collection('applications');
}

export function getApplicationReference(applicationId: string): DocumentReference {
  return getApplicationCollection().doc(applicationId);
}

export function getCoverNoteReference(applicationId: string): DocumentReference {
  return getApplicationReference(applicationId).collection('private').doc('coverNote');
}

export function requireApplication(
  applicationId: string,
  transaction?: Transaction,
): Promise<Application> {
  return requireDocument(getApplicationReference(applicationId), applicationSchema, transaction);
}

export function findVacancy(vacancyId: string, transaction?: Transaction): Promise<Vacancy | null> {
  return findDocument(getVacancyReference(vacancyId), vacancySchema, transaction);
}

export function requireVacancy(vacancyId: string, transaction?: Transaction): Promise<Vacancy> {
  return requireDocument(getVacancyReference(vacancyId), vacancySchema, transaction);
}

/** Whether one of the user's applications still gives the company access to them. */
export async function hasAppliedToCompany(userId: string, companyId: string): Promise<boolean> {
  const applications = await findDocuments(
    getApplicationCollection()
      .where('userId', '==', userId)
      .where('companyId', '==', companyId)
      .orderBy('updatedAt', 'desc')
      .limit(MAX_CHECKED_APPLICATION_COUNT),
    applicationSchema,
  );
  return applications.some((application) => hasApplicantAccess(application, Date.now()));
}
